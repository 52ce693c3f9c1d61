import { driverBalances, type Executor } from '@tipahiya/database';
import { eq } from 'drizzle-orm';

/** Returns the tips that the driver owes the platform. */
export async function getTipBalance(executor: Executor, driverId: string): Promise<string> {
  const [row] = await executor.select().from(driverBalances).where(eq(driverBalances.driverId, driverId));
  return row?.balance ?? '0.00';
}
