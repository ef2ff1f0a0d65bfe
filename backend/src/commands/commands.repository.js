import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const COMMAND_COLUMNS = `
  id, type, target_id AS "targetId", vehicle_id AS "vehicleId", zone_id AS "zoneId",
  rider_id AS "riderId", slot, reason, requested_by AS "requestedBy", lat, lng,
  state, error_code AS "errorCode", answers, applied, created_at AS "createdAt",
  expires_at AS "expiresAt", next_attempt_at AS "nextAttemptAt",
  resolved_at AS "resolvedAt", late_confirmed_at AS "lateConfirmedAt"`;

@Injectable()
@Dependencies(Database)
export class CommandsRepository {
  constructor(database) {
    this.database = database;
  }

  findCommand(id, connection = this.database) {
    return connection.queryRow(
      `SELECT ${COMMAND_COLUMNS} FROM commands WHERE id = $1`,
      [id],
    );
  }

  /**
   * Lists the pending commands that have expired or are due to be sent again. One whose
   * vehicle is locked is left for the next call, so that the others do not wait behind it.
   */
  listDueCommands(now) {
    return this.database.queryRows(
      `SELECT ${COMMAND_COLUMNS} FROM commands
       WHERE state = 'pending' AND least(expires_at, next_attempt_at) <= $1
         AND EXISTS (SELECT FROM vehicles WHERE id = vehicle_id FOR NO KEY UPDATE SKIP LOCKED)
       ORDER BY expires_at`,
      [now],
    );
  }

  insertCommand(transaction, command) {
    return transaction.queryRow(
      `INSERT INTO commands (
         id, type, target_id, vehicle_id, zone_id, rider_id, slot, reason,
         requested_by, lat, lng, created_at, expires_at, next_attempt_at
       ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       RETURNING ${COMMAND_COLUMNS}`,
      [
        command.id,
        command.type,
        command.targetId,
        command.vehicleId,
        command.zoneId,
        command.riderId,
        command.slot,
        command.reason,
        command.requestedBy,
        command.lat,
        command.lng,
        command.createdAt,
        command.expiresAt,
        command.nextAttemptAt,
      ],
    );
  }

  /** Saves the fields that change over a command's life. */
  async updateCommand(transaction, command) {
    await transaction.queryRows(
      `UPDATE commands SET state = $2, error_code = $3, answers = $4, applied = $5,
         next_attempt_at = $6, resolved_at = $7, late_confirmed_at = $8
       WHERE id = $1`,
      [
        command.id,
        command.state,
        command.errorCode,
        JSON.stringify(command.answers),
        command.applied,
        command.nextAttemptAt,
        command.resolvedAt,
        command.lateConfirmedAt,
      ],
    );
  }
}
