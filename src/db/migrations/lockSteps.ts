/** The first change after a lock holds the wording that was locked. */
const asLocked = (entry: string, field: string): string => `coalesce(
  (SELECT coalesce(old_value ->> '$[0].text', '') FROM corrections
    WHERE entity_id = ${entry}.id AND field = '${field}' AND at > period_locks.locked_at
    ORDER BY rowid LIMIT 1),
  ${entry}.${field})`;

export const KEEP_LOCKED_NAMES = `
UPDATE period_locks SET as_locked = (
  SELECT json_object(
    'name', ${asLocked('vehicles', 'name')}, 'plate', ${asLocked('vehicles', 'plate')},
    'unexplained', json_array(),
    'clients', json((SELECT json_group_object(clients.id, ${asLocked('clients', 'name')}) FROM clients
      WHERE NOT built_in AND clients.id IN (
        SELECT client_id FROM trip_segments JOIN records ON records.id = record_id
        WHERE vehicle_id = vehicles.id
          AND trip_segments.date BETWEEN period_locks.month || '-01' AND period_locks.month || '-31'))))
  FROM vehicles WHERE vehicles.id = period_locks.vehicle_id)`;
