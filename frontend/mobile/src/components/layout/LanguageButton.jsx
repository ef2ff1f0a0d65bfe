import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { ActionButton } from '../common/ActionButton';

export function LanguageButton({ style }) {
  const { t, i18n } = useTranslation();
  const otherLanguage = i18n.language === 'en' ? 'hi' : 'en';

  return (
    <ActionButton
      variant="inverse"
      icon="translate"
      label={t('common.languageName', { lng: otherLanguage })}
      onPress={() => i18n.changeLanguage(otherLanguage)}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
