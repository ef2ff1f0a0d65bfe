import { useTranslation } from 'react-i18next';
import { translateError } from '../../locales/translateError';
import { Callout } from './Callout';

export function ErrorCallout({ error, children }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Callout tone="error" message={translateError(t, error)}>
      {children}
    </Callout>
  );
}
