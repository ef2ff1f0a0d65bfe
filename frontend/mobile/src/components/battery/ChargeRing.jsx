import { isLowCharge } from '@badlo/domain/charge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

// In the units of a 100 × 100 view box.
const RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 11 };

export function ChargeRing({ socPercent, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isKnown = socPercent !== null;
  const isLow = isLowCharge(socPercent);
  const text = isKnown ? `${socPercent}%` : t('common.unknown');

  return (
    <View
      accessible
      role="img"
      aria-label={t('battery.charge', { charge: text })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.drawing}
      >
        <Circle
          {...RING}
          fill={colors.background}
          stroke={colors.outlineVariant}
        />
        {socPercent > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={isLow ? colors.error : colors.success}
            strokeLinecap="round"
            strokeDasharray={[
              (socPercent / 100) * CIRCUMFERENCE,
              CIRCUMFERENCE,
            ]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text
        variant="titleLarge"
        allowFontScaling={false}
        style={{
          fontSize: size * (isKnown ? 0.26 : 0.15),
          color: isLow ? colors.error : colors.onSurface,
        }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
