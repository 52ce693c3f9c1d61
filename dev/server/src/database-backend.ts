import {
  driverLocations,
  driverProfiles,
  meterTariffs,
  signInCodeRequests,
  trips,
  users,
  type Database,
} from '@tipahiya/database';
import { and, eq, isNotNull } from 'drizzle-orm';
import { createDatabaseConsole } from './database-console.ts';
import type { DevelopmentBackend } from './tools/index.ts';

interface RunningServer extends Pick<DevelopmentBackend, 'url' | 'clock' | 'smsSender'> {
  database: Database;
}

export function createDatabaseBackend({
  database,
  url,
  clock,
  smsSender,
}: RunningServer): DevelopmentBackend {
  const { executor } = database;
  return {
    url,
    clock,
    smsSender,
    ...createDatabaseConsole(database),
    async findUserId(phone) {
      const [user] = await executor
        .select()
        .from(users)
        .where(and(eq(users.phone, phone), isNotNull(users.role)));
      return user?.id;
    },
    async findLatestPingTime(driverId) {
      const [location] = await executor
        .select({ updatedAt: driverLocations.updatedAt })
        .from(driverLocations)
        .innerJoin(driverProfiles, eq(driverProfiles.userId, driverLocations.driverId))
        .where(and(eq(driverProfiles.userId, driverId), eq(driverProfiles.online, true)));
      return location?.updatedAt;
    },
    listSearches: () =>
      executor
        .select({ id: trips.id, mode: trips.mode, pickup: { lat: trips.pickupLat, lng: trips.pickupLng } })
        .from(trips)
        .where(eq(trips.status, 'searching'))
        .orderBy(trips.createdAt),
    hasMeterTariffs: async () => (await executor.$count(meterTariffs)) > 0,
    async deleteCodeRequests(phone) {
      await executor.delete(signInCodeRequests).where(eq(signInCodeRequests.phone, phone));
    },
  };
}
