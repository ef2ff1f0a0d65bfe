import { listEmptySlots } from '@badlo/domain/vehicleActions';
import { useTranslation } from 'react-i18next';
import { FindReplacementButton } from '../../components/battery/FindReplacementButton';
import { ReplacementEntry } from '../../components/battery/ReplacementEntry';
import { SlotOptions } from '../../components/battery/SlotOptions';
import { Callout } from '../../components/common/Callout';
import { OnlineButton } from '../../components/common/OnlineButton';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useCommand } from '../../hooks/useCommand';
import { useFinish } from '../../hooks/useFinish';
import { useReplacementBattery } from '../../hooks/useReplacementBattery';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { useTask } from '../../hooks/useTask';

function IssueForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { runTask, error } = useTask();
  const { sendCommand, progress } = useCommand(vehicle.id);
  const replacement = useReplacementBattery();
  const slots = listEmptySlots(vehicle);
  const [choice, chooseSlot] = useSlotChoice(slots);

  async function issueBattery() {
    const { serial } = replacement.battery;
    await sendCommand({ type: 'issue', targetId: serial, slot: choice.slot });
    finishTask(t('issueBattery.done', { serial, slot: choice.slot }));
  }

  const footer =
    replacement.battery && !replacement.problem ? (
      <OnlineButton
        icon="battery-plus"
        label={
          choice
            ? t('issueBattery.submit', { slot: choice.slot })
            : t('battery.chooseSlot')
        }
        disabled={!choice}
        onPress={() => runTask(issueBattery)}
      />
    ) : (
      <FindReplacementButton replacement={replacement} />
    );

  return (
    <TaskLayout
      title={title}
      vehicle={vehicle}
      progress={progress}
      error={error}
      footer={footer}
    >
      {vehicle.status === 'blocked' && (
        <Callout tone="warning" message={t('issueBattery.blockedWarning')} />
      )}
      <ReplacementEntry replacement={replacement} />
      <SlotOptions slots={slots} value={choice?.slot} onChange={chooseSlot} />
    </TaskLayout>
  );
}

export function IssueBattery() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.issue')} Form={IssueForm} />;
}
