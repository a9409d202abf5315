import { integer, text } from 'drizzle-orm/sqlite-core';

// Drizzle infers each table's row type from these builders, so their types are left to it.
/* eslint-disable @typescript-eslint/explicit-function-return-type */
export const idColumn = () => text().primaryKey();
export const textColumn = () => text().notNull().default('');
export const flagColumn = () => integer({ mode: 'boolean' }).notNull().default(false);
