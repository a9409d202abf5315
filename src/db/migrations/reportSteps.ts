/** What version 2 adds to the reports that version 1 stored. */

export const NUMBER_FINAL_RECORDS = `
UPDATE records SET report_number = printf('%s-%03d', numbered.year, numbered.place)
FROM (SELECT id, substr(date, 1, 4) AS year,
    row_number() OVER (PARTITION BY substr(date, 1, 4) ORDER BY date, created_at, id) AS place
  FROM records WHERE status = 'final') AS numbered
WHERE numbered.id = records.id;

INSERT INTO report_counters (year, last)
SELECT substr(date, 1, 4), count(*) FROM records WHERE status = 'final' GROUP BY 1`;

/** The first renaming after a signature holds the name that was signed. */
const nameAtSigning = (entry: string): string => `coalesce(
  (SELECT old_value ->> '$[0].text' FROM corrections
    WHERE entity_id = ${entry}.id AND field = 'name' AND at > signatures.signed_at
    ORDER BY rowid LIMIT 1),
  ${entry}.name, '')`;

export const KEEP_SIGNED_NAMES = `
UPDATE signatures SET party = (
  SELECT json_object(
    'client', ${nameAtSigning('clients')}, 'address', clients.address,
    'project', ${nameAtSigning('projects')}, 'projectCode', coalesce(projects.code, ''), 'site', '')
  FROM clients LEFT JOIN projects ON projects.id = signatures.content ->> 'projectId'
  WHERE clients.id = signatures.content ->> 'clientId')`;
