import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';
import { useIsInView } from '../../hooks/useIsInView';
import { useRuntime } from '../../hooks/useRuntime';
import { ActionButton } from '../common/ActionButton';

export function Viewfinder({ hint, onCode, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ScannerView } = useRuntime().device;
  const isInView = useIsInView();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.viewfinder }]}>
      <ScannerView
        isActive={isInView}
        isTorchOn={isTorchOn}
        onCode={onCode}
        onError={onError}
      />
      <Text
        variant="titleMedium"
        style={[
          styles.hint,
          { color: colors.onPrimary, backgroundColor: colors.onSurface },
        ]}
      >
        {hint}
      </Text>
      <View style={[styles.frame, { borderColor: colors.brandGreen }]} />
      <ActionButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.lg,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    textAlign: 'center',
    overflow: 'hidden',
  },
  frame: {
    width: 240,
    height: 240,
    flexShrink: 1,
    borderWidth: 4,
    borderRadius: radius.header,
  },
});
