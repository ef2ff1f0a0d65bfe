import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('access.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
