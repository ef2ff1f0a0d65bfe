import {
  ISSUE_TRANSITIONS,
  listNextStatuses,
} from '@badlo/domain/statusTransitions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { isRefusal } from '../../api/requestError';
import { ActionButton } from '../../components/common/ActionButton';
import { ErrorCallout } from '../../components/common/ErrorCallout';
import { LinkPanel } from '../../components/common/LinkPanel';
import { LocationSection } from '../../components/common/LocationSection';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { Row } from '../../components/common/Row';
import { SavedDataNote } from '../../components/common/SavedDataNote';
import { Section } from '../../components/common/Section';
import { AssigneeTag } from '../../components/issue/AssigneeTag';
import { IssueStatusTag } from '../../components/issue/IssueStatusTag';
import { IssueSteps } from '../../components/issue/IssueSteps';
import { IssueTimeline } from '../../components/issue/IssueTimeline';
import { NoteForm } from '../../components/issue/NoteForm';
import { PhotoGrid } from '../../components/issue/PhotoGrid';
import { ReassignSheet } from '../../components/issue/ReassignSheet';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useIssue } from '../../hooks/useIssues';
import { useLocationFix } from '../../hooks/useLocationFix';
import { useChangeIssueMutation } from '../../services/issues';
import { selectRole } from '../../store/slices/session';

export function IssueDetail({ navigation, route }) {
  const { t } = useTranslation();
  const role = useSelector(selectRole);
  const query = useIssue(route.params.issueId);
  const [
    sendChange,
    { isLoading, error: changeError, originalArgs: lastChange },
  ] = useChangeIssueMutation();
  const [isReassigning, setIsReassigning] = useState(false);
  useLocationFix();

  const issue = query.data;
  if (!issue) {
    return (
      <ScreenLayout title={t('issues.title')}>
        <QueryPlaceholder query={query} />
      </ScreenLayout>
    );
  }

  const changeIssue = change =>
    sendChange({ ...change, id: issue.id, updatedAt: issue.updatedAt });
  // After a lost reply, the refreshed issue shows that the change was made.
  const wasApplied =
    changeError &&
    !isRefusal(changeError) &&
    (lastChange.status === issue.status ||
      lastChange.assigneeId === issue.assigneeId);
  const error = wasApplied ? null : changeError;
  const nextStatuses = issue.isUnsent
    ? []
    : listNextStatuses(ISSUE_TRANSITIONS, issue.status, role);
  const canReassign =
    role === 'supervisor' && !issue.isUnsent && issue.status !== 'closed';
  const footer = (
    <>
      <ErrorCallout error={error} />
      <IssueSteps
        statuses={nextStatuses}
        isBusy={isLoading}
        onSelect={status => changeIssue({ status })}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t(`issues.categories.${issue.category}`)}
      footer={error || nextStatuses.length > 0 ? footer : null}
      onRefresh={query.refetch}
    >
      {!issue.isUnsent && <SavedDataNote query={query} />}
      <Row wrap>
        <IssueStatusTag status={issue.status} />
        <AssigneeTag issue={issue} />
      </Row>
      <Text variant="bodyLarge">{issue.description}</Text>
      <PhotoGrid localIds={issue.localPhotoIds} paths={issue.photoPaths} />
      <LinkPanel
        icon="card-account-details"
        title={issue.registration}
        onPress={() =>
          navigation.push('VehicleDetail', { vehicleId: issue.vehicleId })
        }
      >
        <Text>{issue.riderName ?? t('vehicle.noRider')}</Text>
      </LinkPanel>
      {canReassign && (
        <ActionButton
          variant="tonal"
          icon="account-switch"
          label={t('issues.reassign')}
          onPress={() => setIsReassigning(true)}
        />
      )}
      <LocationSection lat={issue.lat} lng={issue.lng} />
      <Section title={t('issues.history')}>
        <IssueTimeline issue={issue} />
      </Section>
      <NoteForm issue={issue} />
      {isReassigning && (
        <ReassignSheet
          issue={issue}
          onReassign={assigneeId => changeIssue({ assigneeId })}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </ScreenLayout>
  );
}
