import { getExchangeStep, suggestExchangeSlot } from '@badlo/domain/exchange';
import { listSlots } from '@badlo/domain/slots';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { BatterySummary } from '../../components/battery/BatterySummary';
import { ExchangeSteps } from '../../components/battery/ExchangeSteps';
import { FindReplacementButton } from '../../components/battery/FindReplacementButton';
import { ReplacementEntry } from '../../components/battery/ReplacementEntry';
import { SlotOptions } from '../../components/battery/SlotOptions';
import { ActionButton } from '../../components/common/ActionButton';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Section } from '../../components/common/Section';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useBatteryRemoval } from '../../hooks/useBatteryRemoval';
import { useCommand } from '../../hooks/useCommand';
import { useFinish } from '../../hooks/useFinish';
import { useReplacementBattery } from '../../hooks/useReplacementBattery';
import { useTask } from '../../hooks/useTask';
import { selectIsOnline } from '../../store/slices/connectivity';

function ExchangeForm({ title, vehicle }) {
  const { t } = useTranslation();
  const { params } = useRoute();
  const finishTask = useFinish();
  const isOnline = useSelector(selectIsOnline);
  const { runTask, isRunning, error } = useTask();
  const { sendCommand, progress } = useCommand(vehicle.id);
  const removeBattery = useBatteryRemoval(vehicle.id);
  const replacement = useReplacementBattery();
  const [slot, setSlot] = useState(params.slot ?? suggestExchangeSlot(vehicle));

  const step = getExchangeStep(vehicle, slot, replacement.battery);
  const oldSerial = vehicle.batteries.find(
    battery => battery.slot === slot,
  )?.serial;
  const serial = replacement.battery?.serial;

  const { openScanner } = replacement;
  useEffect(() => {
    openScanner();
  }, [openScanner]);

  const finishExchange = useEffectEvent(() =>
    finishTask(t('issueBattery.done', { serial, slot })),
  );
  useEffect(() => {
    if (step === 'done') finishExchange();
  }, [step]);

  const runCommand = request =>
    runTask(() => sendCommand({ ...request, slot }, { waitsForVehicle: true }));
  const recordRemoval = status =>
    runTask(() => removeBattery({ serial: oldSerial, status }));

  const footersByStep = {
    scan: <FindReplacementButton replacement={replacement} />,
    unlock: (
      <OnlineButton
        icon="lock-open-variant"
        label={t('exchange.unlock', { slot })}
        onPress={() =>
          runCommand({ type: 'unlock', targetId: oldSerial, reason: 'swap' })
        }
      />
    ),
    remove: (
      <>
        <ActionButton
          variant="tonal"
          icon="battery-alert"
          label={t('exchange.removedFaulty')}
          disabled={isRunning || !isOnline}
          onPress={() => recordRemoval('faulty')}
        />
        <OnlineButton
          icon="battery-minus"
          label={t('exchange.removed')}
          isBusy={isRunning}
          onPress={() => recordRemoval('in_transit')}
        />
      </>
    ),
    issue: (
      <OnlineButton
        icon="battery-plus"
        label={t('issueBattery.submit', { slot })}
        onPress={() => runCommand({ type: 'issue', targetId: serial })}
      />
    ),
  };
  // The last step stays on screen while the screen closes.
  const shownStep = step === 'done' ? 'issue' : step;

  return (
    <TaskLayout
      title={title}
      vehicle={vehicle}
      progress={progress}
      error={error}
      footer={footersByStep[step]}
    >
      <ExchangeSteps step={shownStep} />
      <Text variant="bodyLarge">
        {t(`exchange.instructions.${shownStep}`, { slot, serial, oldSerial })}
      </Text>
      {step === 'scan' && <ReplacementEntry replacement={replacement} />}
      {step !== 'scan' && vehicle.slotCount > 1 && (
        <SlotOptions
          slots={listSlots(vehicle)}
          value={slot}
          onChange={setSlot}
        />
      )}
      {step !== 'scan' && (
        <Section title={t('exchange.replacement')}>
          <BatterySummary battery={replacement.battery} />
          <ActionButton
            variant="text"
            icon="qrcode-scan"
            label={t('battery.scanAnother')}
            onPress={openScanner}
          />
        </Section>
      )}
    </TaskLayout>
  );
}

export function ExchangeBattery() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.exchange')} Form={ExchangeForm} />;
}
