import { STATEMENT_LINE_KINDS } from '@badlo/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { DayHeading } from '../../components/common/DayHeading';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterChips } from '../../components/common/FilterChips';
import { PagedList } from '../../components/common/PagedList';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { StatementLine } from '../../components/wallet/StatementLine';
import { WalletSummary } from '../../components/wallet/WalletSummary';
import { LIVE_POLL_INTERVAL_MS } from '../../hooks/useLiveVehicle';
import { useCachedQuery, usePagedQuery } from '../../hooks/useServerQuery';
import {
  getStatementCacheKey,
  getWalletCacheKey,
  statementEndpoint,
  useGetWalletSummaryQuery,
} from '../../services/wallet';

function renderLine(line, previousLine) {
  return (
    <View>
      <DayHeading time={line.at} previousTime={previousLine?.at} />
      <StatementLine line={line} />
    </View>
  );
}

function Statement({ title, vehicle }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('');
  const wallet = { vehicleId: vehicle.id, riderId: vehicle.riderId };
  const filter = { ...wallet, kind };
  const pollingInterval = LIVE_POLL_INTERVAL_MS;
  const summary = useCachedQuery(useGetWalletSummaryQuery, wallet, {
    cacheKey: getWalletCacheKey(wallet),
    pollingInterval,
  });
  const lines = usePagedQuery(statementEndpoint, filter, {
    cacheKey: getStatementCacheKey(filter),
    pollingInterval,
  });

  const kindOptions = STATEMENT_LINE_KINDS.map(value => ({
    value,
    label: t(`wallet.kinds.${value}`),
  }));
  const header = (
    <>
      <Text variant="titleMedium">{`${vehicle.rider?.name ?? t('vehicle.noRider')} · ${vehicle.registration}`}</Text>
      {summary.data ? <WalletSummary summary={summary.data} /> : null}
      <FilterChips
        label={t('wallet.kind')}
        options={[{ value: '', label: t('common.all') }, ...kindOptions]}
        value={kind}
        onChange={setKind}
      />
    </>
  );

  return (
    <ScreenLayout isList title={title}>
      <PagedList
        query={{
          ...lines,
          refetch: () => Promise.all([summary.refetch(), lines.refetch()]),
        }}
        header={header}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('wallet.emptyTitle')}
            hint={kind ? t('wallet.emptyKindHint') : t('wallet.emptyHint')}
          />
        }
        getKey={line => line.id ?? line.at}
        renderItem={renderLine}
      />
    </ScreenLayout>
  );
}

export function WalletStatement() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.statement')} Form={Statement} />;
}
