import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ChangeList } from '../../components/audit/ChangeList';
import {
  describeEntry,
  describeStep,
  listChanges,
} from '../../components/audit/describeEntry';
import { Fact } from '../../components/common/Fact';
import { LocationSection } from '../../components/common/LocationSection';
import { Panel } from '../../components/common/Panel';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Tag } from '../../components/common/Tag';
import { Timeline } from '../../components/common/Timeline';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useFormatters } from '../../hooks/useFormatters';

const STEP_ICONS = {
  command: 'swap-horizontal',
  battery: 'battery',
  keyfob: 'key-wireless',
  notice: 'bullhorn',
};

export function AuditEntry({ route }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { entry } = route.params;
  const { actor, sentence, reason, outcome } = describeEntry(
    { t, formatDate },
    entry,
  );
  const getChanges = write =>
    listChanges({ t, formatDate }, write, entry.labels);

  const changes = getChanges(entry);
  const steps = entry.steps
    .map(step => ({
      key: step.id,
      icon: STEP_ICONS[step.entityType],
      title: describeStep(t, step),
      caption: formatDateTime(step.at),
      content: step.before && <ChangeList changes={getChanges(step)} />,
    }))
    .filter(step => step.title);

  return (
    <ScreenLayout title={t('audit.entryTitle')}>
      <Text variant="titleLarge">{sentence}</Text>
      {outcome ? (
        <Row wrap>
          <Tag {...outcome} />
        </Row>
      ) : null}
      <Panel>
        <Fact label={t('audit.who')} value={actor} />
        <Fact label={t('audit.when')} value={formatDateTime(entry.at)} />
        {reason ? <Fact label={t('common.reason')} value={reason} /> : null}
      </Panel>
      {changes.length > 0 && (
        <Section title={t('audit.changes')}>
          <Panel>
            <ChangeList changes={changes} />
          </Panel>
        </Section>
      )}
      {steps.length > 0 && (
        <Section title={t('audit.stepsTitle')}>
          <Timeline items={steps} />
        </Section>
      )}
      {entry.actorId ? (
        <LocationSection lat={entry.lat} lng={entry.lng} />
      ) : null}
    </ScreenLayout>
  );
}
