import { driverBalances, driverProfiles, users, type Executor } from '@tipahiya/database';
import { desc, eq, getTableColumns, isNull, ne, or } from 'drizzle-orm';

/** `phone` and `vehicleNo` are null for a deleted account. */
export type DriverBalance = typeof driverBalances.$inferSelect & {
  name: string;
  phone: string | null;
  vehicleNo: string | null;
};

/** Returns the tips that the driver owes the platform. */
export async function getTipBalance(executor: Executor, driverId: string): Promise<string> {
  const [row] = await executor.select().from(driverBalances).where(eq(driverBalances.driverId, driverId));
  return row?.balance ?? '0.00';
}

/** Returns the largest balance first. A deleted account is included only while its balance is not zero. */
export function listDriverBalances(executor: Executor): Promise<DriverBalance[]> {
  return executor
    .select({
      ...getTableColumns(driverBalances),
      name: users.name,
      phone: users.phone,
      vehicleNo: driverProfiles.vehicleNo,
    })
    .from(driverBalances)
    .innerJoin(users, eq(users.id, driverBalances.driverId))
    .leftJoin(driverProfiles, eq(driverProfiles.userId, driverBalances.driverId))
    .where(or(isNull(users.deletedAt), ne(driverBalances.balance, '0')))
    .orderBy(desc(driverBalances.balance), users.phone);
}
