import { EXCHANGE_STEPS } from '@badlo/domain/exchange';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';

export function ExchangeSteps({ step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = EXCHANGE_STEPS.indexOf(step);
  const label = t('exchange.progress', {
    number: currentIndex + 1,
    total: EXCHANGE_STEPS.length,
    step: t(`exchange.steps.${step}`),
  });

  function getMarker(index) {
    if (index < currentIndex)
      return { icon: 'check-circle', color: colors.success };
    if (index === currentIndex)
      return { icon: `numeric-${index + 1}-circle`, color: colors.primary };
    return {
      icon: `numeric-${index + 1}-circle-outline`,
      color: colors.onSurfaceVariant,
    };
  }

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.steps}>
      {EXCHANGE_STEPS.map((name, index) => {
        const { icon, color } = getMarker(index);
        return (
          <View
            key={name}
            style={[
              styles.step,
              {
                borderBottomColor:
                  index > currentIndex ? colors.outlineVariant : color,
              },
            ]}
          >
            <Icon source={icon} size={28} color={color} />
            <Text variant="labelMedium" style={{ color }}>
              {t(`exchange.steps.${name}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  step: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderBottomWidth: 4,
  },
});
