import { formatPaise } from '@badlo/domain/money';
import { useTranslation } from 'react-i18next';
import { Text, useTheme } from 'react-native-paper';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { ValueAge } from '../common/ValueAge';

export function Balance({ wallet: { balancePaise, updatedAt }, variant }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <Row wrap>
        <Caption variant="labelMedium">{t('wallet.balance')}</Caption>
        <ValueAge updatedAt={updatedAt} />
      </Row>
      <Text
        variant={variant}
        style={balancePaise < 0 && { color: colors.error }}
      >
        {balancePaise === null
          ? t('common.unknown')
          : formatPaise(balancePaise)}
      </Text>
    </>
  );
}
