import { ISSUE_STATUSES } from '@badlo/domain/enums';
import { UNRESOLVED_STATUSES } from '@badlo/domain/schemas/issues';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { NOTE_COLUMNS } from './issueNotes.repository';

// Adds `item`, the issue as clients see it, to each row of `issues`.
const ITEM_JOINS = `
  LEFT JOIN staff assignee ON assignee.id = assignee_id,
  LATERAL (
    SELECT issues.id, vehicle_id AS "vehicleId", (SELECT registration FROM vehicles WHERE id = vehicle_id),
      rider_id AS "riderId", (SELECT name FROM riders WHERE id = rider_id) AS "riderName",
      category, description, photo_paths AS "photoPaths", lat, lng, lat IS NULL AS "locationMissing", status,
      assignee_id AS "assigneeId", assignee.name AS "assigneeName", assignee.active AS "assigneeActive",
      created_by AS "createdBy", (SELECT name FROM staff WHERE id = created_by) AS "createdByName",
      captured_at AS "capturedAt", created_at AS "createdAt", updated_at AS "updatedAt"
  ) item`;

/** Merges one index range for each requested status, reading only as far as the page needs. */
function buildListSql(scopeCondition) {
  const ranges = ISSUE_STATUSES.map(
    status => `(
      SELECT * FROM issues
      WHERE '${status}' = ANY($3::text[]) AND status = '${status}'
        AND zone_id = $1 AND ${scopeCondition} AND (created_at, id) < ($4, $5)
      ORDER BY created_at DESC, id DESC LIMIT $6
    )`,
  );
  return `
    SELECT row_to_json(item)::text AS json, json_build_object('at', created_at, 'id', issues.id) AS position
    FROM (${ranges.join(' UNION ALL ')} ORDER BY created_at DESC, id DESC LIMIT $6) issues ${ITEM_JOINS}
    ORDER BY created_at DESC, issues.id DESC`;
}

const ASSIGNED_ISSUES_SQL = buildListSql('assignee_id = $2');
const ZONE_ISSUES_SQL = buildListSql('$2::uuid IS NULL');

const DETAIL_SQL = `
  SELECT row_to_json(detail)::text AS json FROM (
    SELECT item.*,
      ARRAY(SELECT note FROM (
        SELECT ${NOTE_COLUMNS} FROM issue_notes WHERE issue_id = $1 ORDER BY created_at
      ) note) AS notes,
      ARRAY(SELECT change FROM (
        SELECT id, (SELECT name FROM staff WHERE id = actor_id) AS "actorName", status,
          (SELECT name FROM staff WHERE id = assignee_id) AS "assigneeName", at
        FROM issue_changes WHERE issue_id = $1 ORDER BY at
      ) change) AS history
    FROM issues ${ITEM_JOINS}
    WHERE issues.id = $1 AND issues.zone_id = $2
  ) detail`;

@Injectable()
@Dependencies(Database)
export class IssuesRepository {
  constructor(database) {
    this.database = database;
  }

  /** Each row has an issue as `json` text. */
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
      'SELECT vehicle_id AS "vehicleId" FROM issues WHERE id = $1 AND zone_id = $2',
      [id, zoneId],
    );
  }

  /** Resolves to the issue with its notes and history as JSON text, or to undefined. */
  async findDetailJson(id, zoneId) {
    const row = await this.database.queryRow(DETAIL_SQL, [id, zoneId]);
    return row?.json;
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
