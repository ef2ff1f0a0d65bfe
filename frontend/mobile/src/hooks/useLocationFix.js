import { MINUTE_MS } from '@badlo/domain/durations';
import { useCallback, useEffect, useState } from 'react';
import { useIsInView } from './useIsInView';
import { useRuntime } from './useRuntime';

/** Keeps the phone's position recent while the screen is in view. */
export function useLocationFix() {
  const { location } = useRuntime();
  const isInView = useIsInView();
  const [isLocating, setIsLocating] = useState(true);

  const refresh = useCallback(
    async options => {
      setIsLocating(true);
      await location.refreshPosition(options);
      setIsLocating(false);
    },
    [location],
  );

  useEffect(() => {
    if (!isInView) return undefined;
    refresh();
    const timer = setInterval(refresh, MINUTE_MS);
    return () => clearInterval(timer);
  }, [refresh, isInView]);

  return {
    position: location.getRecentPosition(),
    isLocating,
    retry: () => refresh({ isRequested: true }),
  };
}
