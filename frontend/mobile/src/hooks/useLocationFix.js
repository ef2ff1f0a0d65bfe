import { MINUTE_MS } from '@badlo/domain/durations';
import { useEffect, useState } from 'react';
import { useIsInView } from './useIsInView';
import { useRuntime } from './useRuntime';

/** Keeps the phone's position recent while the screen is in view. */
export function useLocationFix() {
  const { location } = useRuntime();
  const isInView = useIsInView();
  const [state, setState] = useState({
    position: location.getRecentPosition(),
    isLocating: true,
  });

  useEffect(() => {
    if (!isInView) return undefined;
    const refresh = () =>
      location
        .refreshPosition()
        .then(position => setState({ position, isLocating: false }));
    refresh();
    const timer = setInterval(refresh, MINUTE_MS);
    return () => clearInterval(timer);
  }, [location, isInView]);

  async function retry() {
    setState({ position: null, isLocating: true });
    const position = await location.refreshPosition({ isRequested: true });
    setState({ position, isLocating: false });
  }

  return { ...state, retry };
}
