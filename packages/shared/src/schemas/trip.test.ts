import { expect, it } from 'vitest';
import { completeTripRequestSchema } from './trip.ts';

it('refuses a track over the limit without validating the rest of it', () => {
  const validFixes = Array(10_001).fill({ timestampMs: 0, lat: 12.9, lng: 77.6 });

  const { error } = completeTripRequestSchema.safeParse({ fare: '120', track: [...validFixes, 'not a fix'] });

  expect(error?.issues).toMatchObject([{ code: 'too_big', path: ['track'] }]);
});
