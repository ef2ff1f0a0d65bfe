import { findReplacementProblem } from '@badlo/domain/commandRules';
import { useTranslation } from 'react-i18next';
import { BatterySummary } from '../../components/battery/BatterySummary';
import { Callout } from '../../components/common/Callout';
import { ErrorCallout } from '../../components/common/ErrorCallout';
import { LinkPanel } from '../../components/common/LinkPanel';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { SavedDataNote } from '../../components/common/SavedDataNote';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useHistoryAction } from '../../hooks/useHistoryAction';
import { useCachedQuery } from '../../hooks/useServerQuery';
import {
  getBatteryCacheKey,
  useGetBatteryQuery,
} from '../../services/batteries';

function Availability({ battery }) {
  const { t } = useTranslation();
  if (battery.status === 'in_vehicle')
    return (
      <Callout message={t('battery.installedIn', { slot: battery.slot })} />
    );
  const problem = findReplacementProblem(battery);
  return problem ? (
    <ErrorCallout error={problem} />
  ) : (
    <Callout tone="success" message={t('battery.readyToIssue')} />
  );
}

export function BatteryDetail({ route }) {
  const { t } = useTranslation();
  const { serial } = route.params;
  const query = useCachedQuery(useGetBatteryQuery, serial, {
    cacheKey: getBatteryCacheKey(serial),
  });
  const historyAction = useHistoryAction('battery', serial);

  return (
    <ScreenLayout title={t('battery.title')} onRefresh={query.refetch}>
      {query.data ? (
        <>
          <SavedDataNote query={query} />
          <BatterySummary battery={query.data} />
          <Availability battery={query.data} />
          {historyAction ? (
            <LinkPanel
              icon={historyAction.icon}
              title={historyAction.label}
              onPress={historyAction.onPress}
            />
          ) : null}
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScreenLayout>
  );
}
