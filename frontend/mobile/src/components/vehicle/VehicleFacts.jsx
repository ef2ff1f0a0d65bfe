import { getRedeploymentUrgency } from '@badlo/domain/redeployment';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Fact } from '../common/Fact';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';

export function VehicleFacts({ vehicle }) {
  const { t } = useTranslation();
  const { nowMs, formatDate } = useFormatters();
  const { rider, statusReason, redeploymentDate } = vehicle;
  const urgency = getRedeploymentUrgency(vehicle, nowMs);

  return (
    <Section title={t('vehicle.details')}>
      <Panel>
        {rider ? (
          <Fact
            label={t('vehicle.phone')}
            value={`•••••• ${rider.phoneLast4}`}
          />
        ) : null}
        {rider?.partnerName ? (
          <Fact label={t('keyfob.sources.partner')} value={rider.partnerName} />
        ) : null}
        {vehicle.batteries.map(({ slot, serial }) => (
          <Fact
            key={slot}
            label={t('vehicle.slotBattery', { slot })}
            value={serial}
          />
        ))}
        {statusReason ? (
          <Fact label={t('vehicle.statusReason')} value={statusReason} />
        ) : null}
        <Fact
          label={t('vehicle.redeploymentDate')}
          value={
            redeploymentDate ? formatDate(redeploymentDate) : t('common.notSet')
          }
        >
          {urgency ? (
            <Tag
              tone={urgency === 'due' ? 'warning' : 'error'}
              icon="calendar-alert"
              label={t(`vehicle.urgencies.${urgency}`)}
            />
          ) : null}
        </Fact>
      </Panel>
    </Section>
  );
}
