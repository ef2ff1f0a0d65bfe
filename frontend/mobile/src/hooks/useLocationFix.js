import { useEffect, useState } from 'react';
import { useIsInView } from './useIsInView';
import { useRuntime } from './useRuntime';

/** Takes a position in the background whenever the screen comes into view. */
export function useLocationFix() {
  const { location } = useRuntime();
  const isInView = useIsInView();
  const [isLocating, setIsLocating] = useState(true);

  useEffect(() => {
    if (isInView) location.refreshPosition().then(() => setIsLocating(false));
  }, [location, isInView]);

  async function retry() {
    setIsLocating(true);
    await location.refreshPosition({ isRequested: true });
    setIsLocating(false);
  }

  return { position: location.getRecentPosition(), isLocating, retry };
}
