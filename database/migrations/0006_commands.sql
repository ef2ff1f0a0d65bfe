-- Commands and notices: the two queues towards the battery backend.

CREATE TYPE command_type AS ENUM ('unlock', 'issue', 'provision_fob');
CREATE TYPE command_state AS ENUM ('pending', 'acknowledged', 'failed', 'timed_out');

CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type command_type NOT NULL,
  -- A battery serial or a keyfob UID.
  target_id text COLLATE "C" NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  zone_id uuid NOT NULL REFERENCES zones,
  rider_id uuid REFERENCES riders,
  slot smallint CHECK (slot BETWEEN 1 AND 2),
  reason text,
  requested_by uuid NOT NULL REFERENCES staff,
  lat double precision,
  lng double precision,
  state command_state NOT NULL DEFAULT 'pending',
  error_code text,
  -- Every distinct answer of the battery backend: [{state, errorCode, at}].
  answers jsonb NOT NULL DEFAULT '[]',
  -- Null until confirmed; false if a newer change kept the confirmation from taking effect.
  applied boolean,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- Null once the battery backend has accepted the command.
  next_attempt_at timestamptz(3),
  resolved_at timestamptz(3),
  late_confirmed_at timestamptz(3),
  CHECK ((state = 'pending') = (resolved_at IS NULL)),
  CHECK ((type = 'provision_fob') = (slot IS NULL)),
  CHECK (type <> 'provision_fob' OR rider_id IS NOT NULL)
);
CREATE UNIQUE INDEX commands_pending_battery_key ON commands (target_id)
  WHERE state = 'pending' AND type <> 'provision_fob';
CREATE UNIQUE INDEX commands_pending_slot_key ON commands (vehicle_id, slot)
  WHERE state = 'pending';
CREATE UNIQUE INDEX commands_pending_keyfob_key ON commands (target_id)
  WHERE state = 'pending' AND type = 'provision_fob';
CREATE UNIQUE INDEX commands_pending_rider_key ON commands (rider_id)
  WHERE state = 'pending' AND type = 'provision_fob';
CREATE INDEX commands_late_vehicle_index ON commands (vehicle_id, late_confirmed_at)
  WHERE late_confirmed_at IS NOT NULL;
CALL protect_records('commands', 'command', omitted_columns => '{next_attempt_at}');

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('keyfob.status', 'battery.removed', 'vehicle.status')),
  -- The UID, serial or vehicle id. Notices about one record are delivered in order.
  record_id text COLLATE "C" NOT NULL,
  payload jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  delivered_at timestamptz(3)
);
CREATE INDEX notices_undelivered_index ON notices (record_id, type, sequence_number)
  WHERE delivered_at IS NULL;
CREATE INDEX notices_due_index ON notices (next_attempt_at) WHERE delivered_at IS NULL;
CALL protect_records('notices', 'notice', omitted_columns => '{next_attempt_at}');

-- Locks a vehicle and returns the part of its detail that the roadside rules read.
-- The read is a second statement, so that it sees what the lock's last holder wrote.
CREATE FUNCTION lock_vehicle(locked_id uuid, required_zone_id uuid) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  vehicle vehicles;
BEGIN
  SELECT * INTO vehicle FROM vehicles
  WHERE id = locked_id AND zone_id = coalesce(required_zone_id, zone_id) FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;

  RETURN json_build_object(
    'id', vehicle.id,
    'registration', vehicle.registration,
    'zoneId', vehicle.zone_id,
    'status', vehicle.status,
    'statusReason', vehicle.status_reason,
    'slotCount', vehicle.slot_count,
    'riderId', vehicle.rider_id,
    'rider', (SELECT json_build_object('ref', ref) FROM riders WHERE id = vehicle.rider_id),
    'keyfob', (SELECT json_build_object('uid', uid) FROM keyfobs WHERE rider_id = vehicle.rider_id AND status = 'active'),
    'batteries', ARRAY(
      SELECT json_build_object('serial', serial, 'slot', slot, 'lockState', lock_state)
      FROM batteries WHERE vehicle_id = vehicle.id
    )
  );
END $$;
