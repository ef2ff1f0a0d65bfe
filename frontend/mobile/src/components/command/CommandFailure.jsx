import { useTranslation } from 'react-i18next';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { translateError } from '../../locales/translateError';
import { ActionButton } from '../common/ActionButton';
import { Callout } from '../common/Callout';

const ISSUE_CATEGORY_BY_TYPE = {
  unlock: 'battery_stuck',
  issue: 'other',
  provision_fob: 'fob_rejected',
};

/** Explains a command that failed or timed out, and offers a prefilled report. */
export function CommandFailure({ error, vehicle }) {
  const { t } = useTranslation();
  const report = useVehicleActions(vehicle)('report');

  const { type, targetId } = error.command;
  const outcome = translateError(t, error);
  const canRetry = ['command_refused', 'command_timed_out'].includes(
    error.code,
  );
  const advice = canRetry
    ? t(`commands.advice.${type}`)
    : t('commands.checkVehicle');
  const prefill = {
    category: ISSUE_CATEGORY_BY_TYPE[type],
    description: `${t(`commands.names.${type}`)} ${targetId}: ${outcome}`,
  };

  return (
    <Callout tone="error" message={`${outcome} ${advice}`}>
      <ActionButton
        variant="text"
        icon={report.icon}
        label={t('commands.reportFailure')}
        onPress={() => report.open({ prefill })}
      />
    </Callout>
  );
}
