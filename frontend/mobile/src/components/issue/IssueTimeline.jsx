import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ISSUE_STATUS_STYLES } from '../../config/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { Row } from '../common/Row';
import { Timeline } from '../common/Timeline';
import { IssueStatusTag } from './IssueStatusTag';

function NoteText({ note }) {
  return (
    <>
      <Text variant="bodyLarge">{note.text}</Text>
      {note.outboxStatus ? (
        <Row wrap>
          <IssueStatusTag status={note.outboxStatus} />
        </Row>
      ) : null}
    </>
  );
}

/** The report, then its notes, status changes and reassignments in the order they happened. */
export function IssueTimeline({ issue }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  const report = {
    key: issue.id,
    at: issue.capturedAt,
    icon: 'flag',
    title: t('issues.timeline.reported', { name: issue.createdByName }),
  };
  const notes = issue.notes.map(note => ({
    key: note.id,
    at: note.createdAt,
    icon: 'message-text',
    title: note.authorName,
    content: <NoteText note={note} />,
  }));
  const changes = issue.history.map(
    ({ id, at, actorName, status, assigneeName }) => ({
      ...(ISSUE_STATUS_STYLES[status] ?? { icon: 'account-switch' }),
      key: id,
      at,
      title: t(`issues.timeline.${status ?? 'reassigned'}`, {
        name: actorName,
        assigneeName,
      }),
    }),
  );
  const laterItems = [...notes, ...changes].sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );

  return (
    <Timeline
      items={[report, ...laterItems].map(item => ({
        ...item,
        caption: formatDateTime(item.at),
      }))}
    />
  );
}
