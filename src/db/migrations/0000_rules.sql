-- The part of version 1 that Drizzle's schema cannot express.

INSERT INTO clients (id, name, built_in, created_at)
VALUES ('00000000-0000-4000-8000-000000000000', '', 1, 0);

CREATE TRIGGER built_in_client_is_fixed BEFORE UPDATE ON clients WHEN OLD.built_in
BEGIN SELECT RAISE(ABORT, 'the built-in client cannot change'); END;

CREATE TRIGGER built_in_client_stays BEFORE DELETE ON clients WHEN OLD.built_in
BEGIN SELECT RAISE(ABORT, 'the built-in client cannot change'); END;

CREATE TRIGGER final_stays_final BEFORE UPDATE OF status ON records
WHEN OLD.status = 'final' AND NEW.status <> 'final'
BEGIN SELECT RAISE(ABORT, 'a final record stays final'); END;

CREATE TRIGGER history_is_fixed BEFORE UPDATE ON corrections
BEGIN SELECT RAISE(ABORT, 'history is append-only'); END;

-- REPLACE would overwrite an entry without firing either of the other two triggers.
CREATE TRIGGER history_is_not_replaced BEFORE INSERT ON corrections
WHEN EXISTS (SELECT 1 FROM corrections WHERE id = NEW.id)
BEGIN SELECT RAISE(ABORT, 'history is append-only'); END;

-- An entry goes only after what it is about: its record, or the thing that was renamed.
CREATE TRIGGER history_stays BEFORE DELETE ON corrections
WHEN EXISTS (SELECT 1 FROM records WHERE id = OLD.record_id)
  OR (OLD.record_id IS NULL AND (
    EXISTS (SELECT 1 FROM clients WHERE id = OLD.entity_id)
    OR EXISTS (SELECT 1 FROM projects WHERE id = OLD.entity_id)
    OR EXISTS (SELECT 1 FROM vehicles WHERE id = OLD.entity_id)))
BEGIN SELECT RAISE(ABORT, 'history is append-only'); END;

CREATE TRIGGER client_takes_its_history AFTER DELETE ON clients
BEGIN DELETE FROM corrections WHERE entity_id = OLD.id; END;

CREATE TRIGGER project_takes_its_history AFTER DELETE ON projects
BEGIN DELETE FROM corrections WHERE entity_id = OLD.id; END;

CREATE TRIGGER vehicle_takes_its_history AFTER DELETE ON vehicles
BEGIN DELETE FROM corrections WHERE entity_id = OLD.id; END;
