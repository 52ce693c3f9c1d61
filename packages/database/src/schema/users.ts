import { ROLES } from '@tipahiya/shared';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.ts';

export const roleEnum = pgEnum('role', ROLES);

/** A deleted user keeps a row without a phone or a name, because trips and settlements reference it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: roleEnum(),
    phone: text().unique(),
    name: text().notNull().default(''),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    check('users_phone_format', sql`${table.phone} ~ '^[+]91[0-9]{10}$'`),
    check('users_phone_unless_deleted', sql`(${table.phone} IS NULL) = (${table.deletedAt} IS NOT NULL)`),
    check('users_name_length', sql`char_length(${table.name}) <= 60`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
