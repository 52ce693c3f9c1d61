import {
  defineStatement,
  driverLocations,
  driverProfiles,
  users,
  type DriverLocationRow,
  type DriverProfileRow,
  type Executor,
  type UserRow,
} from '@tipahiya/database';
import { eq, sql } from 'drizzle-orm';

type NewDriverProfile = typeof driverProfiles.$inferInsert;

export interface DriverDetails {
  user: UserRow;
  profile: DriverProfileRow;
  location: DriverLocationRow | null;
}

export async function findDriverDetails(
  executor: Executor,
  driverId: string,
): Promise<DriverDetails | undefined> {
  const [details] = await executor
    .select({ user: users, profile: driverProfiles, location: driverLocations })
    .from(driverProfiles)
    .innerJoin(users, eq(users.id, driverProfiles.userId))
    .leftJoin(driverLocations, eq(driverLocations.driverId, driverProfiles.userId))
    .where(eq(driverProfiles.userId, driverId));
  return details;
}

const getLockProfileStatement = defineStatement((executor) =>
  executor
    .select()
    .from(driverProfiles)
    .where(eq(driverProfiles.userId, sql.placeholder('driverId')))
    .for('no key update')
    .prepare('lock_driver_profile'),
);

/** Accepting a hail takes this lock too, so the driver gets no trip before `transaction` ends. */
export async function lockDriverProfile(
  transaction: Executor,
  driverId: string,
): Promise<DriverProfileRow | undefined> {
  const [profile] = await getLockProfileStatement(transaction).execute({ driverId });
  return profile;
}

export async function upsertDriverProfile(executor: Executor, profile: NewDriverProfile): Promise<void> {
  const { userId, ...changes } = profile;
  await executor
    .insert(driverProfiles)
    .values(profile)
    .onConflictDoUpdate({ target: driverProfiles.userId, set: changes });
}

export async function updateDriverProfile(
  executor: Executor,
  driverId: string,
  changes: Partial<NewDriverProfile>,
): Promise<void> {
  await executor.update(driverProfiles).set(changes).where(eq(driverProfiles.userId, driverId));
}
