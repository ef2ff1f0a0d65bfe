import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { persistLanguage } from '../locales/createI18n';
import { selectSession } from '../store/slices/session';
import { useRuntime } from './useRuntime';

/** Loads the stored language and session. A failure shows the recovery screen, which tries again. */
export function useStartup() {
  const runtime = useRuntime();
  const { i18n } = useTranslation();
  const { showBoundary } = useErrorBoundary();

  const start = useEffectEvent(() => {
    if (selectSession(runtime.store.getState()).isLoaded) return;
    persistLanguage(i18n, runtime.records)
      .then(runtime.start)
      .catch(showBoundary);
  });
  useEffect(() => start(), []);
}
