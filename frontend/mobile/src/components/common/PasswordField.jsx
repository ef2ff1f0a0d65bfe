import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const action = {
    icon: isVisible ? 'eye-off-outline' : 'eye-outline',
    label: isVisible ? t('access.hidePassword') : t('access.showPassword'),
    onPress: () => setIsVisible(!isVisible),
  };

  return (
    <TextField
      name="password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      action={action}
      {...props}
    />
  );
}
