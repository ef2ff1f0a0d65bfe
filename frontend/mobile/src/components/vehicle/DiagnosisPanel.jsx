import { diagnoseVehicle } from '@badlo/domain/diagnosis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, PRESSED_STYLE, spacing } from '../../config/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { CauseRow } from './CauseRow';

// More would push charge and balance off a small screen.
const COLLAPSED_CAUSE_COUNT = 2;

export function DiagnosisPanel({ vehicle }) {
  const { t } = useTranslation();
  const { container, text } = useTheme().tones.warning;
  const [isExpanded, setIsExpanded] = useState(false);
  const { causes, dataGaps } = diagnoseVehicle(vehicle, useServerTime());
  const gaps = dataGaps.map(gap => t(`diagnosis.gaps.${gap}`)).join(', ');

  if (causes.length === 0) {
    return gaps ? (
      <Callout
        tone="neutral"
        icon="help-circle"
        message={t('diagnosis.cannotTell', { gaps })}
      />
    ) : (
      <Callout tone="success" message={t('diagnosis.allClear')} />
    );
  }

  const shownCauses = isExpanded
    ? causes
    : causes.slice(0, COLLAPSED_CAUSE_COUNT);
  const hiddenCount = causes.length - shownCauses.length;

  return (
    <Panel style={[styles.panel, { backgroundColor: container }]}>
      <Text variant="labelMedium" role="heading" style={{ color: text }}>
        {t('diagnosis.title')}
      </Text>
      {shownCauses.map(cause => (
        <CauseRow
          key={[cause.code, cause.slot, cause.command?.id].join()}
          cause={cause}
          vehicle={vehicle}
        />
      ))}
      {gaps && hiddenCount === 0 ? (
        <Text variant="bodySmall" style={{ color: text }}>
          {t('diagnosis.cannotTellMore', { gaps })}
        </Text>
      ) : null}
      {hiddenCount > 0 && (
        <Pressable
          role="button"
          onPress={() => setIsExpanded(true)}
          style={({ pressed }) => [styles.more, pressed && PRESSED_STYLE]}
        >
          <Text variant="labelLarge" style={{ color: text }}>
            {t('diagnosis.showMore', { count: hiddenCount })}
          </Text>
          <Icon source="chevron-down" size={20} color={text} />
        </Pressable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingHorizontal: spacing.md },
  more: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
