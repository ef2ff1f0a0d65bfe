-- Batteries, their charge readings and their placement in vehicle slots.

CREATE TYPE battery_status AS ENUM ('in_vehicle', 'at_station', 'faulty', 'in_transit');
CREATE TYPE lock_state AS ENUM ('locked', 'unlocked');

CREATE TABLE batteries (
  serial text COLLATE "C" PRIMARY KEY,
  -- Lookup key, computed by domain/src/identifiers.js.
  serial_key text COLLATE "C" NOT NULL UNIQUE CHECK (serial_key <> ''),
  soc_percent smallint CHECK (soc_percent BETWEEN 0 AND 100),
  soc_updated_at timestamptz(3),
  status battery_status NOT NULL,
  vehicle_id uuid REFERENCES vehicles,
  slot smallint CHECK (slot >= 1),
  lock_state lock_state NOT NULL DEFAULT 'locked',
  -- The time of the newest placement, and of the newest one that changed status or slot.
  placed_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  moved_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- See battery_placement.event_key.
  event_key text COLLATE "C" NOT NULL DEFAULT '',
  CHECK ((soc_percent IS NULL) = (soc_updated_at IS NULL)),
  CHECK ((status = 'in_vehicle') = (vehicle_id IS NOT NULL)),
  CHECK ((vehicle_id IS NULL) = (slot IS NULL))
  -- Free space in each page lets a reading update its row without touching an index.
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX batteries_slot_key ON batteries (vehicle_id, slot) WHERE vehicle_id IS NOT NULL;
CALL forbid_deletion('batteries');

CREATE TRIGGER audit_write
AFTER INSERT OR UPDATE OF serial, serial_key, status, vehicle_id, slot, lock_state, placed_at, moved_at, event_key
ON batteries FOR EACH ROW
EXECUTE FUNCTION write_audit_entry('battery', 'serial', '{serial_key, event_key}');

-- One operator-only entry lists every reading of a statement. An entry per
-- reading would take more than a hundred times the space.
CREATE FUNCTION write_readings_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_entries (source, action, entity_type, entity_id, before, after)
  SELECT
    (get_audit_context() ->> 'source')::audit_source, 'battery.readings', 'battery', 'batch',
    jsonb_build_object('soc_percents', array_agg(old_rows.soc_percent)),
    jsonb_build_object('serials', array_agg(serial), 'soc_percents', array_agg(new_rows.soc_percent))
  -- A full join is never a nested loop, so a plan cached for one row also suits thousands.
  FROM old_rows FULL JOIN new_rows USING (serial)
  WHERE (old_rows.soc_percent, old_rows.soc_updated_at)
    IS DISTINCT FROM (new_rows.soc_percent, new_rows.soc_updated_at)
  HAVING count(*) > 0;
  RETURN NULL;
END $$;

CREATE TRIGGER audit_readings AFTER UPDATE ON batteries
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION write_readings_audit_entry();

-- Trigger argument: the column that holds the vehicle's id.
CREATE FUNCTION check_slot_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  checked_vehicle_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT max(slot) FROM batteries WHERE vehicle_id = checked_vehicle_id)
    > (SELECT slot_count FROM vehicles WHERE id = checked_vehicle_id)
  THEN
    RAISE check_violation USING
      MESSAGE = format('a battery''s slot exceeds slot_count of vehicle %s', checked_vehicle_id),
      CONSTRAINT = 'slot_within_slot_count';
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER slot_within_slot_count AFTER INSERT OR UPDATE OF vehicle_id, slot ON batteries
FOR EACH ROW WHEN (NEW.slot > 1) EXECUTE FUNCTION check_slot_count('vehicle_id');

CREATE CONSTRAINT TRIGGER slot_within_slot_count AFTER UPDATE OF slot_count ON vehicles
FOR EACH ROW WHEN (NEW.slot_count < OLD.slot_count) EXECUTE FUNCTION check_slot_count('id');

-- The newest placement into each slot. Without it, a late "A entered at 10:00"
-- would displace battery B, which entered at 10:05.
CREATE TABLE vehicle_slots (
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  slot smallint NOT NULL,
  placed_at timestamptz(3) NOT NULL,
  event_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (vehicle_id, slot)
);
CALL protect_records('vehicle_slots', 'vehicle_slot', 'vehicle_id', '{event_key}');

CREATE TYPE battery_placement AS (
  serial text,
  serial_key text COLLATE "C",
  status battery_status,
  vehicle_id uuid,
  slot smallint,
  lock_state lock_state,
  at timestamptz(3),
  -- Identifies the event behind a placement: it reveals a repeat, and orders
  -- events that have the same time. Null for an action by staff.
  event_key text COLLATE "C"
);

CREATE FUNCTION is_newer_placement(placement battery_placement, stored_at timestamptz, stored_key text)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN placement.at > stored_at
  OR (placement.at = stored_at AND (placement.event_key IS NULL OR placement.event_key > stored_key));

-- The only writer of a battery's status, slot and lock state. Any order of the
-- same placements gives the same state: a battery is in a slot exactly when its
-- own newest placement is also that slot's newest.
CREATE FUNCTION place_battery(placement battery_placement) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  battery batteries;
  displaced_serial text;
  reports_other_position boolean;
BEGIN
  SELECT * INTO battery FROM batteries WHERE serial_key = placement.serial_key;
  IF battery.event_key = placement.event_key THEN
    RETURN;
  END IF;
  reports_other_position := (battery.status, battery.vehicle_id, battery.slot)
    IS DISTINCT FROM (placement.status, placement.vehicle_id, placement.slot);

  IF placement.vehicle_id IS NOT NULL THEN
    INSERT INTO vehicle_slots AS stored (vehicle_id, slot, placed_at, event_key)
    VALUES (placement.vehicle_id, placement.slot, placement.at, coalesce(placement.event_key, ''))
    ON CONFLICT (vehicle_id, slot) DO UPDATE
    SET placed_at = excluded.placed_at, event_key = excluded.event_key
    WHERE is_newer_placement(placement, stored.placed_at, stored.event_key);

    IF NOT FOUND THEN
      -- A later placement into the slot has already displaced this battery.
      placement.status := 'in_transit';
      placement.vehicle_id := NULL;
      placement.slot := NULL;
    ELSE
      SELECT serial INTO displaced_serial FROM batteries
      WHERE vehicle_id = placement.vehicle_id AND slot = placement.slot AND serial_key <> placement.serial_key;
      -- Checked first, because an UPDATE of no rows still runs the readings trigger.
      IF FOUND THEN
        UPDATE batteries SET status = 'in_transit', vehicle_id = NULL, slot = NULL, moved_at = placement.at
        WHERE serial = displaced_serial;
      END IF;
    END IF;
  END IF;

  IF battery.serial IS NULL THEN
    INSERT INTO batteries (serial, serial_key, status, vehicle_id, slot, lock_state, placed_at, moved_at, event_key)
    VALUES (
      placement.serial, placement.serial_key, placement.status, placement.vehicle_id, placement.slot,
      placement.lock_state, placement.at, placement.at, coalesce(placement.event_key, '')
    );
  ELSIF is_newer_placement(placement, battery.placed_at, battery.event_key) THEN
    -- Leaving is a separate update, so that no audit entry names two zones' vehicles.
    IF battery.vehicle_id <> placement.vehicle_id THEN
      UPDATE batteries SET status = 'in_transit', vehicle_id = NULL, slot = NULL
      WHERE serial = battery.serial;
    END IF;

    UPDATE batteries SET
      status = placement.status,
      vehicle_id = placement.vehicle_id,
      slot = placement.slot,
      lock_state = placement.lock_state,
      placed_at = placement.at,
      moved_at = CASE
        WHEN (battery.status, battery.vehicle_id, battery.slot)
          IS DISTINCT FROM (placement.status, placement.vehicle_id, placement.slot)
        THEN placement.at
        ELSE moved_at
      END,
      event_key = coalesce(placement.event_key, event_key)
    WHERE serial = battery.serial;
  ELSIF reports_other_position AND placement.at > battery.moved_at THEN
    -- The placement is outdated, but it proves that the battery was elsewhere at that time.
    UPDATE batteries SET moved_at = placement.at WHERE serial = battery.serial;
  END IF;
END $$;

-- Takes every lock first, vehicles before batteries and each in key order, so
-- that concurrent batches of placements and readings do not deadlock.
CREATE FUNCTION place_batteries(placements battery_placement[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  vehicle_ids uuid[] := ARRAY(SELECT vehicle_id FROM unnest(placements) WHERE vehicle_id IS NOT NULL);
  serial_keys text[] := ARRAY(SELECT serial_key FROM unnest(placements));
  placement battery_placement;
BEGIN
  PERFORM FROM vehicles WHERE id = ANY(vehicle_ids) ORDER BY id FOR NO KEY UPDATE;
  serial_keys := serial_keys || ARRAY(SELECT serial_key FROM batteries WHERE vehicle_id = ANY(vehicle_ids));
  PERFORM FROM batteries WHERE serial_key = ANY(serial_keys) ORDER BY serial_key FOR NO KEY UPDATE;

  FOREACH placement IN ARRAY placements LOOP
    PERFORM place_battery(placement);
  END LOOP;
END $$;

CREATE TABLE battery_removals (
  id uuid PRIMARY KEY,
  serial text COLLATE "C" NOT NULL REFERENCES batteries,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  status battery_status NOT NULL CHECK (status IN ('in_transit', 'faulty')),
  reason text,
  removed_by uuid NOT NULL REFERENCES staff,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CALL protect_records('battery_removals', 'battery_removal');
CALL forbid_updates('battery_removals');
