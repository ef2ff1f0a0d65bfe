import { useRef, useState } from 'react';

/** Runs one async task at a time, and keeps the last one's error for display. */
export function useTask() {
  const [state, setState] = useState({ isRunning: false, error: null });
  // A double tap arrives before the state has changed.
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await task();
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    ...state,
    runTask,
    clearError: () => setState(current => ({ ...current, error: null })),
  };
}
