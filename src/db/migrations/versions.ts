import tables from './0000_tables.sql';
import version2 from './0001_version_2.sql';
import { KEEP_LOCKED_NAMES } from './lockSteps';
import { KEEP_SIGNED_NAMES, NUMBER_FINAL_RECORDS } from './reportSteps';
import { type MigrationStep, sqlStep } from './steps';

const BUILT_IN_CLIENT = `INSERT INTO clients (id, name, built_in, created_at)
  VALUES ('00000000-0000-4000-8000-000000000000', '', 1, 0)`;

/** Version 1 kept only the sum of a running timer's pauses, which Stop added to the break. */
const PAUSES_INTO_BREAK = `UPDATE time_entries
  SET break_min = coalesce(break_min, 0) + (paused_ms + 30000) / 60000 WHERE paused_ms >= 30000`;

/** In version 1, a default rate of 0% meant that there was none. */
const UNSET_DEFAULT_RATE = 'UPDATE settings SET default_vat = NULL WHERE default_vat = 0';

export type FormatSteps = readonly (readonly MigrationStep[])[];

/**
 * Entry n takes a database from version n to version n + 1. A released entry never changes. One
 * without steps renews the triggers and the derived columns, for a release that changes their rules.
 */
export const FORMAT_STEPS: FormatSteps = [
  [sqlStep(tables), sqlStep(BUILT_IN_CLIENT)],
  [
    sqlStep(PAUSES_INTO_BREAK),
    sqlStep(version2),
    sqlStep(NUMBER_FINAL_RECORDS),
    sqlStep(KEEP_SIGNED_NAMES),
    sqlStep(KEEP_LOCKED_NAMES),
    sqlStep(UNSET_DEFAULT_RATE),
  ],
];

export const SCHEMA_VERSION = FORMAT_STEPS.length;
