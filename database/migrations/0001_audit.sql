-- The audit log, and the triggers that every table of records installs.

CREATE TYPE audit_source AS ENUM ('staff', 'operator', 'battery', 'billing', 'partner', 'system');

CREATE TABLE audit_entries (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  source audit_source NOT NULL DEFAULT 'system',
  actor_id uuid,
  action text NOT NULL,
  entity_type text NOT NULL,
  entity_id text NOT NULL,
  -- An update stores only the columns that changed.
  before jsonb,
  after jsonb,
  reason text,
  lat double precision,
  lng double precision,
  -- An entry without a zone is visible to the operator alone.
  zone_id uuid,
  vehicle_id uuid,
  battery_serial text COLLATE "C",
  keyfob_uid text COLLATE "C",
  command_id uuid,
  -- A step is a secondary write of an action that has its own entry.
  is_step boolean NOT NULL DEFAULT false
);

CREATE INDEX audit_entries_zone_index ON audit_entries (zone_id, at, sequence_number)
  WHERE zone_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_action_index ON audit_entries (zone_id, action, at, sequence_number)
  WHERE zone_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_staff_index ON audit_entries (zone_id, at, sequence_number)
  WHERE actor_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_staff_action_index ON audit_entries (zone_id, action, at, sequence_number)
  WHERE actor_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id, at, sequence_number)
  WHERE actor_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_vehicle_index ON audit_entries (vehicle_id, at, sequence_number)
  WHERE vehicle_id IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_battery_index ON audit_entries (battery_serial, at, sequence_number)
  WHERE battery_serial IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_keyfob_index ON audit_entries (keyfob_uid, at, sequence_number)
  WHERE keyfob_uid IS NOT NULL AND NOT is_step;
CREATE INDEX audit_entries_command_index ON audit_entries (command_id)
  WHERE command_id IS NOT NULL AND is_step;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END $$;

CREATE PROCEDURE forbid_deletion(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER refuse_deletion BEFORE DELETE OR TRUNCATE ON %s
     FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()', table_name);
END $$;

CREATE PROCEDURE forbid_updates(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER refuse_update BEFORE UPDATE ON %s
     FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()', table_name);
END $$;

CALL forbid_deletion('audit_entries');
CALL forbid_updates('audit_entries');

-- The server sets this context for each transaction. A write without one,
-- such as one from psql, is audited with the source 'system'.
CREATE FUNCTION get_audit_context() RETURNS jsonb LANGUAGE sql STABLE
RETURN coalesce(nullif(current_setting('badlo.audit_context', true), ''), '{"source": "system"}')::jsonb;

-- Returns the vehicle that a written row concerns and its zone, or nulls.
CREATE FUNCTION find_audited_vehicle(
  entity_type text, old_row jsonb, new_row jsonb, context jsonb, OUT vehicle_id uuid, OUT vehicle_zone_id uuid
) LANGUAGE plpgsql STABLE AS $$
DECLARE
  named_rider_id uuid;
BEGIN
  vehicle_id := CASE entity_type
    WHEN 'vehicle' THEN new_row ->> 'id'
    ELSE coalesce(new_row ->> 'vehicle_id', old_row ->> 'vehicle_id', context ->> 'vehicleId')
  END;
  IF vehicle_id IS NOT NULL THEN
    SELECT zone_id INTO vehicle_zone_id FROM vehicles WHERE id = vehicle_id;
    RETURN;
  END IF;

  CASE entity_type
    WHEN 'rider' THEN named_rider_id := new_row ->> 'id';
    WHEN 'keyfob' THEN named_rider_id := new_row ->> 'rider_id';
    WHEN 'keyfob_refusal' THEN
      SELECT rider_id INTO named_rider_id FROM keyfobs WHERE uid = new_row ->> 'uid';
    ELSE RETURN;
  END CASE;
  SELECT id, zone_id INTO vehicle_id, vehicle_zone_id FROM vehicles WHERE rider_id = named_rider_id;
END $$;

-- Trigger arguments: entity type, key column, array of columns to leave out.
CREATE FUNCTION write_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  entity_type text := TG_ARGV[0];
  key_column text := TG_ARGV[1];
  omitted_columns text[] := TG_ARGV[2];
  context jsonb := get_audit_context();
  old_row jsonb := to_jsonb(OLD);
  new_row jsonb := to_jsonb(NEW);
  vehicle record;
  entry audit_entries;
BEGIN
  IF TG_OP = 'INSERT' THEN
    entry.after := new_row;
  ELSIF new_row = old_row THEN
    RETURN NULL;
  ELSE
    SELECT jsonb_object_agg(key, old_row -> key), jsonb_object_agg(key, value)
    INTO entry.before, entry.after
    FROM jsonb_each(new_row)
    WHERE value <> old_row -> key;
  END IF;

  -- The context's action names the write to the entity type that it starts
  -- with. For a command, it names the one update that resolves the command.
  entry.is_step := CASE
    WHEN context ? 'commandId' THEN (entity_type = 'command' AND entry.before ? 'state') IS NOT TRUE
    WHEN context ? 'action' THEN split_part(context ->> 'action', '.', 1) <> entity_type
    ELSE entity_type = 'vehicle_slot'
  END;
  entry.action := CASE
    WHEN context ? 'action' AND NOT entry.is_step THEN context ->> 'action'
    WHEN TG_OP = 'INSERT' THEN entity_type || '.create'
    ELSE entity_type || '.update'
  END;

  IF entity_type <> 'command' THEN
    entry.battery_serial := new_row ->> 'serial';
    entry.keyfob_uid := new_row ->> 'uid';
  ELSIF new_row ->> 'type' = 'provision_fob' THEN
    entry.keyfob_uid := new_row ->> 'target_id';
  ELSE
    entry.battery_serial := new_row ->> 'target_id';
  END IF;

  entry.actor_id := context ->> 'actorId';
  vehicle := find_audited_vehicle(entity_type, old_row, new_row, context);
  entry.vehicle_id := vehicle.vehicle_id;
  -- An issue stays in its own zone, which is its actor's, when its vehicle moves.
  IF entry.vehicle_id IS NOT NULL AND entity_type NOT LIKE 'issue%' THEN
    entry.zone_id := vehicle.vehicle_zone_id;
  ELSIF entry.actor_id IS NOT NULL THEN
    SELECT zone_id INTO entry.zone_id FROM staff WHERE id = entry.actor_id;
  END IF;

  INSERT INTO audit_entries (
    source, actor_id, action, entity_type, entity_id, before, after, reason, lat, lng,
    zone_id, vehicle_id, battery_serial, keyfob_uid, command_id, is_step
  ) VALUES (
    (context ->> 'source')::audit_source,
    entry.actor_id,
    entry.action,
    entity_type,
    new_row ->> key_column,
    entry.before - omitted_columns,
    entry.after - omitted_columns,
    context ->> 'reason',
    (context ->> 'lat')::double precision,
    (context ->> 'lng')::double precision,
    entry.zone_id,
    entry.vehicle_id,
    entry.battery_serial,
    entry.keyfob_uid,
    (context ->> 'commandId')::uuid,
    entry.is_step
  );
  RETURN NULL;
END $$;

-- Audits every insert and update on a table and refuses DELETE and TRUNCATE.
-- omitted_columns lists secrets, lookup keys and retry schedules, which no entry stores.
CREATE PROCEDURE protect_records(
  table_name regclass,
  entity_type text,
  key_column text DEFAULT 'id',
  omitted_columns text[] DEFAULT '{}'
) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER audit_write AFTER INSERT OR UPDATE ON %s
     FOR EACH ROW EXECUTE FUNCTION write_audit_entry(%L, %L, %L)',
    table_name, entity_type, key_column, omitted_columns);
  CALL forbid_deletion(table_name);
END $$;

-- Each seal covers the entries after the previous seal's, up to last_sequence_number.
CREATE TABLE audit_seals (
  number bigint PRIMARY KEY,
  last_sequence_number bigint NOT NULL UNIQUE,
  entry_count integer NOT NULL,
  -- SHA-256, in hex, of the previous hash, the columns above and the entries.
  hash text NOT NULL,
  sealed_at timestamptz(3) NOT NULL DEFAULT now()
);
CALL forbid_deletion('audit_seals');
CALL forbid_updates('audit_seals');

CREATE TABLE audit_head_mails (
  day date PRIMARY KEY,
  hash text NOT NULL
);
CALL protect_records('audit_head_mails', 'audit_head_mail', 'day');
CALL forbid_updates('audit_head_mails');
