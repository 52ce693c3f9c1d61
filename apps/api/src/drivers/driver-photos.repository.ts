import { driverPhotos, getOnlyRow, type Executor } from '@tipahiya/database';
import { eq } from 'drizzle-orm';

export async function findPhoto(executor: Executor, photoId: string): Promise<Buffer | undefined> {
  const [photo] = await executor.select().from(driverPhotos).where(eq(driverPhotos.id, photoId));
  return photo?.jpeg;
}

/** Returns the photo's id, a random UUID. */
export async function insertPhoto(executor: Executor, jpeg: Buffer): Promise<string> {
  return getOnlyRow(await executor.insert(driverPhotos).values({ jpeg }).returning({ id: driverPhotos.id }))
    .id;
}

export async function deletePhoto(executor: Executor, photoId: string): Promise<void> {
  await executor.delete(driverPhotos).where(eq(driverPhotos.id, photoId));
}
