import { formatAccessScope } from '@badlo/domain/accessScope';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { LaunchView } from '../components/layout/LaunchView';
import { hideToast } from '../components/layout/ToastHost';
import { useStartup } from '../hooks/useStartup';
import { selectSession } from '../store/slices/session';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export function ScreenStack() {
  useStartup();
  const { isLoaded, staff } = useSelector(selectSession);
  const stackDepthRef = useRef(1);
  if (!isLoaded) return <LaunchView />;

  // A toast would cover the new screen, and could seem to be about another vehicle.
  function hideToastOnPush({ routes }) {
    if (routes.length > stackDepthRef.current) hideToast();
    stackDepthRef.current = routes.length;
  }

  return (
    // A new person, role or zone starts again from the first screen.
    <NavigationContainer
      key={staff ? `${staff.id} ${formatAccessScope(staff)}` : 'signed-out'}
      onStateChange={hideToastOnPush}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(staff ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
