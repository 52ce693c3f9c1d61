INSERT INTO tip_rates (mode, rate_per_km) VALUES ('auto', 3), ('taxi', 4), ('ac_cab', 5);

-- Free space in each page lets an update of an unindexed column skip the indexes.
ALTER TABLE driver_locations SET (fillfactor = 70);
ALTER TABLE hails SET (fillfactor = 50);

-- An ended trip stays in the indexes of active trips until a vacuum, which by default waits for a fifth of all history.
ALTER TABLE trips SET (autovacuum_vacuum_scale_factor = 0.01, vacuum_index_cleanup = on);

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON tip_rates FOR EACH ROW EXECUTE FUNCTION set_updated_at();
CREATE TRIGGER set_updated_at BEFORE UPDATE ON meter_tariffs FOR EACH ROW EXECUTE FUNCTION set_updated_at();
CREATE TRIGGER set_updated_at BEFORE UPDATE ON driver_profiles FOR EACH ROW EXECUTE FUNCTION set_updated_at();

CREATE FUNCTION refuse_tip_rate_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'every mode needs a row in tip_rates; set rate_per_km to 0 instead of deleting it';
END $$;

CREATE TRIGGER refuse_deletion BEFORE DELETE OR TRUNCATE ON tip_rates
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_tip_rate_deletion();

CREATE FUNCTION handle_verification_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.verification <> 'verified' THEN NEW.online := false; END IF;
  IF NEW.verification <> 'rejected' THEN NEW.rejection_reason := NULL; END IF;
  INSERT INTO outbox_events (kind, subject_id) VALUES ('verification_changed', NEW.user_id);
  RETURN NEW;
END $$;

CREATE TRIGGER handle_verification_change BEFORE UPDATE OF verification, rejection_reason ON driver_profiles
  FOR EACH ROW WHEN ((OLD.verification, OLD.rejection_reason) IS DISTINCT FROM (NEW.verification, NEW.rejection_reason))
  EXECUTE FUNCTION handle_verification_change();

CREATE FUNCTION handle_system_cancellation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  INSERT INTO outbox_events (kind, subject_id) VALUES ('trip_cancelled_by_system', NEW.id);
  RETURN NEW;
END $$;

CREATE TRIGGER handle_system_cancellation BEFORE UPDATE OF cancelled_by ON trips
  FOR EACH ROW WHEN (OLD.cancelled_by IS NULL AND NEW.cancelled_by = 'system')
  EXECUTE FUNCTION handle_system_cancellation();

CREATE FUNCTION add_to_driver_balance(driver uuid, tip numeric, settlement numeric) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO driver_balances (driver_id, tip_total, settlement_total) VALUES (driver, tip, settlement)
  ON CONFLICT (driver_id) DO UPDATE
    SET tip_total = driver_balances.tip_total + tip, settlement_total = driver_balances.settlement_total + settlement;
END $$;

-- In the next two functions, OLD is null on INSERT and NEW is null on DELETE.
CREATE FUNCTION apply_tip_to_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.tip IS NOT NULL THEN PERFORM add_to_driver_balance(OLD.driver_id, -OLD.tip, 0); END IF;
  IF NEW.tip IS NOT NULL THEN PERFORM add_to_driver_balance(NEW.driver_id, NEW.tip, 0); END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION apply_settlement_to_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.amount IS NOT NULL THEN PERFORM add_to_driver_balance(OLD.driver_id, 0, -OLD.amount); END IF;
  IF NEW.amount IS NOT NULL THEN PERFORM add_to_driver_balance(NEW.driver_id, 0, NEW.amount); END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_tip_to_balance AFTER INSERT OR DELETE OR UPDATE OF tip, driver_id ON trips
  FOR EACH ROW EXECUTE FUNCTION apply_tip_to_balance();
CREATE TRIGGER apply_settlement_to_balance AFTER INSERT OR DELETE OR UPDATE OF amount, driver_id ON settlements
  FOR EACH ROW EXECUTE FUNCTION apply_settlement_to_balance();
