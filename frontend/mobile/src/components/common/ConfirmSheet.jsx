import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../config/theme';
import { ActionButton } from './ActionButton';

/** Asks a question at the bottom of the screen, within reach of a thumb. Render it to show it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  canConfirm = true,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="titleLarge" role="heading">
              {title}
            </Text>
            {message ? <Text variant="bodyLarge">{message}</Text> : null}
            {children}
          </ScrollView>
          <ActionButton
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            disabled={!canConfirm}
            onPress={confirm}
          />
          <ActionButton
            variant="text"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: 80 },
  sheet: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
