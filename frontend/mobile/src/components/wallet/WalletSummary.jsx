import { formatPaise } from '@badlo/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Fact } from '../common/Fact';
import { Panel } from '../common/Panel';
import { Balance } from './Balance';
import { BalanceChart } from './BalanceChart';

export function WalletSummary({ summary }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const {
    balancePaise,
    lastTopUp,
    moneyInPaise,
    moneyOutPaise,
    dailyBalances,
  } = summary;

  return (
    <Panel>
      <View>
        <Balance wallet={summary} variant="headlineLarge" />
      </View>
      <Fact
        label={t('wallet.lastTopUp')}
        value={
          lastTopUp
            ? `${formatPaise(lastTopUp.amountPaise)} · ${formatDateTime(lastTopUp.at)}`
            : t('common.none')
        }
      />
      <Fact
        label={t('wallet.moneyIn')}
        value={formatPaise(moneyInPaise, { showPlus: true })}
      />
      <Fact label={t('wallet.moneyOut')} value={formatPaise(moneyOutPaise)} />
      {balancePaise !== null && <BalanceChart dailyBalances={dailyBalances} />}
    </Panel>
  );
}
