/** The triggers and views. Every migration drops them first, and makes them from here at its end. */

import type { SqlConnection } from '@/platform/database/contract';

import { columnsOf, namesOf, quotedList } from './catalogue';

/** A lock covers every other column. `seq` shifts when the record's other segments come and go. */
const LEFT_OUT_OF_LOCK = ['seq'];

const rules = (lockedColumns: string): string => `
CREATE TRIGGER built_in_client_is_fixed BEFORE UPDATE ON clients WHEN OLD.built_in
BEGIN SELECT RAISE(ABORT, 'the built-in client cannot change'); END;

CREATE TRIGGER built_in_client_stays BEFORE DELETE ON clients WHEN OLD.built_in
BEGIN SELECT RAISE(ABORT, 'the built-in client cannot change'); END;

CREATE TRIGGER final_stays_final BEFORE UPDATE OF status ON records
WHEN OLD.status = 'final' AND NEW.status <> 'final'
BEGIN SELECT RAISE(ABORT, 'a final record stays final'); END;

CREATE TRIGGER report_number_is_fixed BEFORE UPDATE OF report_number ON records
WHEN OLD.report_number IS NOT NULL AND NEW.report_number IS NOT OLD.report_number
BEGIN SELECT RAISE(ABORT, 'a report number never changes'); END;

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

-- A locked month. The write guard refuses all of this first, and these back it up.
CREATE VIEW locked_segments AS
SELECT segment.id, segment.record_id FROM trip_segments AS segment
WHERE EXISTS (SELECT 1 FROM period_locks
  WHERE vehicle_id = segment.vehicle_id AND month = substr(segment.date, 1, 7));

-- The second condition is for REPLACE, which fires no delete trigger.
CREATE TRIGGER locked_month_takes_no_segment BEFORE INSERT ON trip_segments
WHEN EXISTS (SELECT 1 FROM period_locks
    WHERE vehicle_id = NEW.vehicle_id AND month = substr(NEW.date, 1, 7))
  OR EXISTS (SELECT 1 FROM locked_segments WHERE id = NEW.id)
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER locked_segment_is_fixed
BEFORE UPDATE OF ${lockedColumns} ON trip_segments
WHEN EXISTS (SELECT 1 FROM locked_segments WHERE id IN (OLD.id, NEW.id))
  OR EXISTS (SELECT 1 FROM period_locks
    WHERE vehicle_id = NEW.vehicle_id AND month = substr(NEW.date, 1, 7))
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER locked_segment_stays BEFORE DELETE ON trip_segments
WHEN EXISTS (SELECT 1 FROM locked_segments WHERE id = OLD.id)
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER locked_record_is_fixed BEFORE UPDATE OF date, voided_at, client_id, project_id ON records
WHEN (NEW.date, NEW.voided_at, NEW.client_id, NEW.project_id)
    IS NOT (OLD.date, OLD.voided_at, OLD.client_id, OLD.project_id)
  AND EXISTS (SELECT 1 FROM locked_segments WHERE record_id = OLD.id)
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER reading_is_fixed BEFORE UPDATE ON noted_readings
BEGIN SELECT RAISE(ABORT, 'what a noted reading says is permanent'); END;

CREATE TRIGGER locked_month_takes_no_reading BEFORE INSERT ON noted_readings
WHEN EXISTS (SELECT 1 FROM period_locks
  WHERE vehicle_id = NEW.vehicle_id AND month = substr(NEW.date, 1, 7))
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER locked_reading_stays BEFORE DELETE ON noted_readings
WHEN EXISTS (SELECT 1 FROM period_locks
  WHERE vehicle_id = OLD.vehicle_id AND month = substr(OLD.date, 1, 7))
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER locked_vehicle_is_fixed
BEFORE UPDATE OF mode, strict_from, strict_from_odo, start_odo, unit ON vehicles
WHEN (NEW.mode, NEW.strict_from, NEW.strict_from_odo, NEW.start_odo, NEW.unit)
    IS NOT (OLD.mode, OLD.strict_from, OLD.strict_from_odo, OLD.start_odo, OLD.unit)
  AND EXISTS (SELECT 1 FROM period_locks WHERE vehicle_id = OLD.id)
BEGIN SELECT RAISE(ABORT, 'the period is locked'); END;

CREATE TRIGGER lock_is_fixed BEFORE UPDATE ON period_locks
BEGIN SELECT RAISE(ABORT, 'a lock is permanent'); END;

CREATE TRIGGER lock_is_not_replaced BEFORE INSERT ON period_locks
WHEN EXISTS (SELECT 1 FROM period_locks
  WHERE id = NEW.id OR (vehicle_id = NEW.vehicle_id AND month = NEW.month))
BEGIN SELECT RAISE(ABORT, 'a lock is permanent'); END;

CREATE TRIGGER lock_stays BEFORE DELETE ON period_locks
BEGIN SELECT RAISE(ABORT, 'a lock is permanent'); END;
`;

export async function dropRules(connection: SqlConnection): Promise<void> {
  for (const kind of ['trigger', 'view'] as const) {
    for (const name of await namesOf(connection, kind))
      await connection.execute(`DROP ${kind} "${name}"`);
  }
}

export async function makeRules(connection: SqlConnection): Promise<void> {
  const columns = await columnsOf(connection, 'trip_segments');
  await connection.execute(
    rules(quotedList(columns.filter((name) => !LEFT_OUT_OF_LOCK.includes(name)))),
  );
}
