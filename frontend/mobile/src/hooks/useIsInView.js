import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/slices/connectivity';

export function useIsInView() {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  return isFocused && isForeground;
}
