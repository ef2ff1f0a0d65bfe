import { formatPaise } from '@badlo/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { STATEMENT_KIND_ICONS } from '../../config/appearance';
import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from '../common/Caption';
import { IconDisc } from '../common/IconDisc';
import { Fill, Row } from '../common/Row';

function getTone({ kind, amountPaise }) {
  if (kind === 'unexplained') return 'warning';
  return amountPaise > 0 ? 'success' : 'info';
}

export function StatementLine({ line }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { id, kind, amountPaise, balanceAfterPaise, at, note } = line;
  const balance =
    balanceAfterPaise === null
      ? t('common.unknown')
      : formatPaise(balanceAfterPaise);

  return (
    <Row
      accessible
      style={[styles.line, { borderBottomColor: colors.outlineVariant }]}
    >
      <IconDisc icon={STATEMENT_KIND_ICONS[kind]} tone={getTone(line)} />
      <Fill>
        <Row wrap spread>
          <Text variant="titleMedium">{t(`wallet.kinds.${kind}`)}</Text>
          <Text
            variant="titleMedium"
            style={amountPaise > 0 && { color: colors.success }}
          >
            {formatPaise(amountPaise, { showPlus: true })}
          </Text>
        </Row>
        <Row wrap spread>
          <Caption>{formatTime(at)}</Caption>
          <Caption style={balanceAfterPaise < 0 && { color: colors.error }}>
            {t('wallet.balanceAfter', { balance })}
          </Caption>
        </Row>
        <Caption>
          {kind === 'unexplained'
            ? t('wallet.unexplainedHint')
            : [note, t('wallet.reference', { id })].filter(Boolean).join(' · ')}
        </Caption>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
