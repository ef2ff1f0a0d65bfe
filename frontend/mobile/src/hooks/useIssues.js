import { UNRESOLVED_STATUSES } from '@badlo/domain/schemas/issues';
import { useSelector } from 'react-redux';
import {
  getIssueCacheKey,
  getIssueListCacheKey,
  issueListEndpoint,
  selectCachedIssueEntries,
  useGetIssueQuery,
} from '../services/issues';
import { getVehicleCacheKey } from '../services/vehicles';
import { selectCache, selectOutboxItems } from '../store/slices/offline';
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
    assigneeId: staff.id,
    assigneeName: staff.name,
    assigneeActive: true,
    createdByName: staff.name,
    capturedAt: queuedAt,
    createdAt: queuedAt,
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
function mergeById(...lists) {
  return [...new Map(lists.flat().map(item => [item.id, item])).values()];
}

/** Adds to a fetched list the unsent reports, and any issue that was read, sent or changed since. */
function useCurrentIssues(statuses, fetchedIssues = [], fetchedAtMs = 0) {
  const staff = useSelector(selectStaff);
  const newerIssues = useSelector(selectCachedIssueEntries)
    .filter(entry => entry.fetchedAtMs > fetchedAtMs)
    .map(entry => entry.data);
  const unsentIssues = useSelector(selectOutboxItems)
    .filter(item => item.kind === 'report')
    .map(item => toUnsentIssue(item, staff));

  return mergeById(unsentIssues, fetchedIssues, newerIssues)
    .filter(issue => statuses.includes(issue.isUnsent ? 'open' : issue.status))
    .sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    );
}

export function useIssueList(scope, statuses) {
  const filter = { scope, status: statuses.join(',') };
  const list = usePagedQuery(issueListEndpoint, filter, {
    cacheKey: getIssueListCacheKey(filter),
  });
  const staff = useSelector(selectStaff);
  const issues = useCurrentIssues(statuses, list.data, list.fetchedAtMs).filter(
    issue => scope === 'zone' || issue.assigneeId === staff.id,
  );
  return { ...list, data: list.data || issues.length > 0 ? issues : undefined };
}

export function useOpenIssues(vehicleId) {
  const entry = useSelector(selectCache)[getVehicleCacheKey(vehicleId)];
  const fetchedIssues = entry?.data.openIssues.map(issue => ({
    ...issue,
    vehicleId,
  }));
  return useCurrentIssues(
    UNRESOLVED_STATUSES,
    fetchedIssues,
    entry?.fetchedAtMs,
  ).filter(issue => issue.vehicleId === vehicleId);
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
