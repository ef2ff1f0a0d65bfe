import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

/** Returns a function that opens the Scanner for `subject`. `onCode` receives what it reads. */
export function useScanner(subject, onCode) {
  const navigation = useNavigation();
  const { name: returnTo, params } = useRoute();
  const scannedCode = params?.scannedCode;
  const handleCode = useEffectEvent(onCode);

  useEffect(() => {
    if (!scannedCode) return;
    navigation.setParams({ scannedCode: undefined });
    handleCode(scannedCode);
  }, [navigation, scannedCode]);

  return useCallback(
    () => navigation.navigate('Scanner', { subject, returnTo }),
    [navigation, subject, returnTo],
  );
}
