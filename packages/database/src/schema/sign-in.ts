import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.ts';

/** One row per phone number. Its row lock serialises that number's code requests and guesses. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phone: text().primaryKey(),
    codeHash: text(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    failureCount: integer().notNull().default(0),
    lockedUntil: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index().on(table.expiresAt)],
);
export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** One row per code sent, for the hourly limits per phone number and per IP address. */
export const signInCodeRequests = pgTable(
  'sign_in_code_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().notNull(),
    ipAddressHash: text().notNull(),
    requestedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.phone, table.requestedAt), index().on(table.ipAddressHash, table.requestedAt)],
);

export const smsCategoryEnum = pgEnum('sms_category', ['sign_in', 'trip']);
export type SmsCategory = (typeof smsCategoryEnum.enumValues)[number];

export const smsDailyCounts = pgTable(
  'sms_daily_counts',
  {
    day: date().notNull(),
    category: smsCategoryEnum().notNull(),
    messageCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.category] })],
);
