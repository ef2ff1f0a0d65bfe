import { useSelector } from 'react-redux';
import {
  getIssueCacheKey,
  getIssueListCacheKey,
  issueListEndpoint,
  selectCachedIssueEntries,
  useGetIssueQuery,
} from '../services/issues';
import { selectOutboxItems } from '../store/slices/offline';
import { selectStaff } from '../store/slices/session';
import { useCachedQuery, usePagedQuery } from './useServerQuery';

export const getOutboxStatus = item => (item.refusal ? 'refused' : 'queued');

/** Presents an unsent report in the shape of an issue. */
function toUnsentIssue(item, staff) {
  const { id, vehicle, body, photoIds, queuedAt } = item;
  return {
    ...body,
    id,
    isUnsent: true,
    status: getOutboxStatus(item),
    vehicleId: vehicle.id,
    registration: vehicle.registration,
    riderName: vehicle.riderName,
    localPhotoIds: photoIds,
    photoPaths: [],
    assigneeName: staff.name,
    assigneeActive: true,
    createdByName: staff.name,
    capturedAt: queuedAt,
    notes: [],
    history: [],
  };
}

function toUnsentNote(item, staff) {
  return {
    id: item.id,
    authorName: staff.name,
    text: item.body.text,
    createdAt: item.queuedAt,
    outboxStatus: getOutboxStatus(item),
  };
}

/** Later items replace earlier ones that have the same id. */
export function mergeById(...lists) {
  return [...new Map(lists.flat().map(item => [item.id, item])).values()];
}

/** A list of issues, with unsent reports and with any issue that was read or changed since it loaded. */
export function useIssueList(scope, statuses) {
  const filter = { scope, status: statuses.join(',') };
  const list = usePagedQuery(issueListEndpoint, filter, {
    cacheKey: getIssueListCacheKey(filter),
  });
  const staff = useSelector(selectStaff);
  const outboxItems = useSelector(selectOutboxItems);
  const newerIssues = useSelector(selectCachedIssueEntries)
    .filter(entry => entry.fetchedAtMs > (list.fetchedAtMs ?? 0))
    .map(entry => entry.data);

  const sentIssues = mergeById(list.data ?? [], newerIssues)
    .filter(
      issue =>
        statuses.includes(issue.status) &&
        (scope === 'zone' || issue.assigneeId === staff.id),
    )
    .sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    );
  const unsentIssues = outboxItems
    .filter(item => item.kind === 'report' && statuses.includes('open'))
    .map(item => toUnsentIssue(item, staff))
    .reverse();

  const issues = mergeById(unsentIssues, sentIssues);
  return { ...list, data: list.data || issues.length > 0 ? issues : undefined };
}

/** One issue, from the outbox or the server, with its unsent notes. */
export function useIssue(id) {
  const staff = useSelector(selectStaff);
  const items = useSelector(selectOutboxItems).filter(
    item => item.issueId === id,
  );
  const report = items.find(item => item.kind === 'report');
  const query = useCachedQuery(useGetIssueQuery, id, {
    cacheKey: getIssueCacheKey(id),
    skip: Boolean(report),
  });

  const issue = report ? toUnsentIssue(report, staff) : query.data;
  const unsentNotes = items
    .filter(item => item.kind === 'note')
    .map(item => toUnsentNote(item, staff));
  return {
    ...query,
    data: issue && { ...issue, notes: mergeById(unsentNotes, issue.notes) },
  };
}
