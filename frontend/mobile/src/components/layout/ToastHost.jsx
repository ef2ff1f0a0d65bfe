import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../../config/theme';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

// Clears a screen's footer button.
const BOTTOM_OFFSET = 88;

export function showToast(message) {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

function SuccessToast({ message }) {
  const { colors } = useTheme();

  return (
    <Panel
      role="status"
      style={[styles.toast, { backgroundColor: colors.onSuccessContainer }]}
    >
      <Row>
        <Icon source="check-circle" size={24} color={colors.brandGreen} />
        <Text
          variant="titleMedium"
          style={[styles.message, { color: colors.onPrimary }]}
        >
          {message}
        </Text>
      </Row>
    </Panel>
  );
}

// A dismissed toast would otherwise stay off-screen, where screen readers still find it.
const toastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <SuccessToast message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
