import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/layout/ToastHost';

/** Returns `finishTask(message)`, which shows a toast and closes the screen unless the agent has left it. */
export function useFinish() {
  const navigation = useNavigation();

  return function finishTask(message) {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
