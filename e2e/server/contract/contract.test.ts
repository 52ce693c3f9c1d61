import { startTestServer } from '@tipahiya/dev-server';
import { startInMemoryServer } from '@tipahiya/in-memory-server';
import { describe } from 'vitest';
import { useSharedServer } from '../support/test-server.ts';
import { defineAccountTests } from './cases/accounts.ts';
import { defineDriverTests } from './cases/drivers.ts';
import { defineEventTests } from './cases/events.ts';
import { defineFavouriteTests } from './cases/favourites.ts';
import { defineHistoryTests } from './cases/history.ts';
import { defineMatchingTests } from './cases/matching.ts';
import { defineReferenceDataTests } from './cases/reference-data.ts';
import { defineTripTests } from './cases/trips.ts';

const SERVER_OPTIONS = {
  settings: { SUPPORT_PHONE: '0000000000', PAYMENT_INSTRUCTIONS: 'Pay at the office.' },
  // 01:30 on 2 March in India.
  startTime: new Date('2030-03-01T20:00:00Z'),
};

describe.each([
  ['real server', startTestServer],
  ['in-memory server', startInMemoryServer],
])('%s', (_serverName, startServer) => {
  useSharedServer(SERVER_OPTIONS, startServer);

  describe('accounts', defineAccountTests);
  describe('drivers', defineDriverTests);
  describe('matching', defineMatchingTests);
  describe('trips', defineTripTests);
  describe('history and ratings', defineHistoryTests);
  describe('favourites', defineFavouriteTests);
  describe('reference data', defineReferenceDataTests);
  describe('socket events', defineEventTests);
});
