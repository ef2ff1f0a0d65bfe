import { findActionBlockers } from '@badlo/domain/vehicleActions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/slices/connectivity';
import { selectRole } from '../store/slices/session';

const ACTIONS = {
  unlock: { screen: 'UnlockBattery', icon: 'lock-open-variant' },
  exchange: { screen: 'ExchangeBattery', icon: 'battery-sync' },
  report: { screen: 'ReportIssue', icon: 'message-alert', worksOffline: true },
  issue: { screen: 'IssueBattery', icon: 'battery-plus' },
  remove: { screen: 'RemoveBattery', icon: 'battery-minus' },
  provision: { screen: 'ProvisionKeyfob', icon: 'key-wireless' },
  redeploy: { screen: 'SetRedeploymentDate', icon: 'calendar-clock' },
  changeStatus: { screen: 'ChangeStatus', icon: 'wrench' },
  statement: { screen: 'WalletStatement', icon: 'wallet', worksOffline: true },
};

/** What a report remembers of its vehicle, so that it can be shown and sent without the cache. */
function summarizeVehicle({ id, registration, type, riderId, rider }) {
  return { id, registration, type, riderId, riderName: rider?.name ?? null };
}

/** Returns `getAction(name)`, which gives `{ label, icon, blocker, open }`. `blocker` says why it is unavailable. */
export function useVehicleActions(vehicle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const blockerCodes = findActionBlockers(vehicle, useSelector(selectRole));

  return function getAction(name) {
    const { screen, icon, worksOffline } = ACTIONS[name];
    const ruleBlocker = blockerCodes[name]
      ? t(`actions.blockers.${blockerCodes[name]}`)
      : null;
    const vehicleParams =
      name === 'report'
        ? { vehicle: summarizeVehicle(vehicle) }
        : { vehicleId: vehicle.id };
    return {
      label: t(`actions.${name}`),
      icon,
      blocker:
        isOnline || worksOffline ? ruleBlocker : t('common.needsConnection'),
      open: params =>
        navigation.navigate(screen, { ...vehicleParams, ...params }),
    };
  };
}
