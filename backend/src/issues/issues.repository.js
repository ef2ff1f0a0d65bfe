import { UNRESOLVED_STATUSES } from '@badlo/domain/schemas/issues';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const ISSUE_COLUMNS = `
  id, vehicle_id AS "vehicleId", (SELECT registration FROM vehicles WHERE id = vehicle_id) AS registration,
  rider_id AS "riderId", (SELECT name FROM riders WHERE id = rider_id) AS "riderName",
  category, description, photo_paths AS "photoPaths", lat, lng, lat IS NULL AS "locationMissing", status,
  assignee_id AS "assigneeId", (SELECT name FROM staff WHERE id = assignee_id) AS "assigneeName",
  (SELECT active FROM staff WHERE id = assignee_id) AS "assigneeActive",
  created_by AS "createdBy", (SELECT name FROM staff WHERE id = created_by) AS "createdByName",
  captured_at AS "capturedAt", created_at AS "createdAt", updated_at AS "updatedAt"`;

/** Reads one index range for each status and merges them. */
function buildListSql(scopeCondition) {
  return `
    SELECT ${ISSUE_COLUMNS}, json_build_object('at', created_at, 'id', id) AS position
    FROM (
      SELECT issues.* FROM unnest($3::issue_status[]) requested_status, LATERAL (
        SELECT * FROM issues
        WHERE zone_id = $1 AND ${scopeCondition} AND status = requested_status AND (created_at, id) < ($4, $5)
        ORDER BY created_at DESC, id DESC LIMIT $6
      ) issues
      ORDER BY created_at DESC, id DESC LIMIT $6
    ) issues
    ORDER BY created_at DESC, id DESC`;
}

const ASSIGNED_ISSUES_SQL = buildListSql('assignee_id = $2');
const ZONE_ISSUES_SQL = buildListSql('$2::uuid IS NULL');

@Injectable()
@Dependencies(Database)
export class IssuesRepository {
  constructor(database) {
    this.database = database;
  }

  listIssues({ zoneId, assigneeId, statuses, position, rowCount }) {
    return this.database.queryRows(
      assigneeId ? ASSIGNED_ISSUES_SQL : ZONE_ISSUES_SQL,
      [zoneId, assigneeId, statuses, position.at, position.id, rowCount],
    );
  }

  countUnresolved(zoneId, assigneeId) {
    return this.database.queryRow(
      `SELECT count(*) FILTER (WHERE assignee_id = $2) AS mine, count(*) AS zone
       FROM issues WHERE zone_id = $1 AND status = ANY($3)`,
      [zoneId, assigneeId, UNRESOLVED_STATUSES],
    );
  }

  findIssue(id, zoneId) {
    return this.database.queryRow(
      `SELECT ${ISSUE_COLUMNS} FROM issues WHERE id = $1 AND zone_id = $2`,
      [id, zoneId],
    );
  }

  listChanges(issueId) {
    return this.database.queryRows(
      `SELECT id, (SELECT name FROM staff WHERE id = actor_id) AS "actorName", status,
         (SELECT name FROM staff WHERE id = assignee_id) AS "assigneeName", at
       FROM issue_changes WHERE issue_id = $1 ORDER BY at`,
      [issueId],
    );
  }

  lockIssue(transaction, id, zoneId) {
    return transaction.queryRow(
      `SELECT status, assignee_id AS "assigneeId", updated_at AS "updatedAt"
       FROM issues WHERE id = $1 AND zone_id = $2 FOR NO KEY UPDATE`,
      [id, zoneId],
    );
  }

  /** `updated_at` always advances, because clients use it to detect an outdated copy. */
  async applyChange(transaction, id, { status, assigneeId, actorId }) {
    await transaction.queryRows(
      `WITH changed AS (
         UPDATE issues SET status = coalesce($2, status), assignee_id = coalesce($3, assignee_id),
           updated_at = greatest(now(), updated_at + interval '1 millisecond')
         WHERE id = $1 RETURNING updated_at
       )
       INSERT INTO issue_changes (issue_id, status, assignee_id, actor_id, at)
       SELECT $1, $2, $3, $4, updated_at FROM changed`,
      [id, status, assigneeId, actorId],
    );
  }
}
