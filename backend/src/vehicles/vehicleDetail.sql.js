import {
  LATE_CONFIRMATION_RELEVANCE_MS,
  REFUSAL_RELEVANCE_MS,
} from '@badlo/domain/diagnosis';
import { WALLET_COLUMNS } from '../wallet/statement.repository';

const MAX_LISTED_ISSUES = 5;

const selectObject = query => `(SELECT row_to_json(item) FROM (${query}) item)`;
const selectArray = query => `ARRAY(SELECT item FROM (${query}) item)`;

const RIDER = `
  SELECT riders.id, riders.ref, riders.name, riders.phone_last4 AS "phoneLast4",
    (SELECT name FROM partners WHERE id = riders.partner_id) AS "partnerName"
  WHERE riders.id IS NOT NULL`;

const BATTERIES = `
  SELECT serial, slot, status, lock_state AS "lockState",
    soc_percent AS "socPercent", soc_updated_at AS "socUpdatedAt"
  FROM batteries WHERE vehicle_id = vehicles.id ORDER BY slot`;

const ACTIVE_KEYFOB = `
  SELECT uid, source, status, provisioned_at AS "provisionedAt"
  FROM keyfobs WHERE rider_id = riders.id AND status = 'active'`;

// Shown until the stations know of the disabling, and for an hour in any case.
const DISABLED_KEYFOB = `
  SELECT uid, notice.record_id IS NULL AS "stationsUpdated"
  FROM keyfobs
  LEFT JOIN LATERAL (
    SELECT record_id FROM notices
    WHERE record_id = keyfobs.uid AND type = 'keyfob.status' AND delivered_at IS NULL LIMIT 1
  ) notice ON true
  WHERE rider_id = riders.id AND status = 'disabled'
    AND (notice.record_id IS NOT NULL OR status_changed_at > now() - interval '1 hour')
  ORDER BY "stationsUpdated", status_changed_at DESC LIMIT 1`;

// A refusal of an earlier fob no longer matters once the rider has a new one.
const KEYFOB_REFUSAL = `
  SELECT station, reason, at FROM keyfob_refusals
  WHERE uid = (
      SELECT uid FROM keyfobs WHERE rider_id = riders.id
      ORDER BY status = 'active' DESC, status_changed_at DESC NULLS LAST LIMIT 1
    )
    AND at > now() - interval '${REFUSAL_RELEVANCE_MS} milliseconds'
  ORDER BY at DESC LIMIT 1`;

const PENDING_COMMANDS = `
  SELECT id, type, target_id AS "targetId", slot
  FROM commands WHERE vehicle_id = vehicles.id AND state = 'pending'`;

const LATE_COMMAND = `
  SELECT id, type, target_id AS "targetId", slot, applied, late_confirmed_at AS "confirmedAt"
  FROM commands
  WHERE vehicle_id = vehicles.id
    AND late_confirmed_at > now() - interval '${LATE_CONFIRMATION_RELEVANCE_MS} milliseconds'
  ORDER BY late_confirmed_at DESC LIMIT 1`;

const OPEN_ISSUES = `
  SELECT id, category, status, created_at AS "createdAt"
  FROM issues
  WHERE vehicle_id = vehicles.id AND zone_id = vehicles.zone_id AND status IN ('open', 'in_progress')
  ORDER BY created_at DESC LIMIT ${MAX_LISTED_ISSUES}`;

const DETAIL = `
  SELECT
    vehicles.id, vehicles.registration, vehicles.type, vehicles.slot_count AS "slotCount",
    vehicles.status, vehicles.status_reason AS "statusReason",
    vehicles.redeployment_date AS "redeploymentDate",
    vehicles.zone_id AS "zoneId", vehicles.rider_id AS "riderId",
    ${selectObject(RIDER)} AS rider,
    ${selectObject(`SELECT ${WALLET_COLUMNS}`)} AS wallet,
    ${selectArray(BATTERIES)} AS batteries,
    ${selectObject(ACTIVE_KEYFOB)} AS keyfob,
    ${selectObject(DISABLED_KEYFOB)} AS "disabledKeyfob",
    ${selectObject(KEYFOB_REFUSAL)} AS "keyfobRefusal",
    ${selectArray(PENDING_COMMANDS)} AS "pendingCommands",
    ${selectObject(LATE_COMMAND)} AS "lateCommand",
    ${selectArray(OPEN_ISSUES)} AS "openIssues",
    now()::timestamptz(3) AS "serverTime"
  FROM vehicles LEFT JOIN riders ON riders.id = vehicles.rider_id
  WHERE vehicles.id = request.id AND vehicles.zone_id = request.zone_id`;

/** Takes parallel arrays of vehicle and zone ids. Each row's `json` is a detail, or null. */
export const VEHICLE_DETAILS_SQL = `
  SELECT ${selectObject(DETAIL)}::text AS json
  FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS request (id, zone_id, position)
  ORDER BY position`;
