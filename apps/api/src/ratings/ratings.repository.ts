import { driverProfiles, ratings, type Executor, type RatingRow } from '@tipahiya/database';
import { eq, sql } from 'drizzle-orm';

export async function insertRating(executor: Executor, rating: RatingRow): Promise<void> {
  await executor.insert(ratings).values(rating);
}

/** The average is a generated column over the sum and the count, so it is exact under parallel ratings. */
export async function addDriverStars(executor: Executor, driverId: string, stars: number): Promise<void> {
  await executor
    .update(driverProfiles)
    .set({
      ratingSum: sql`${driverProfiles.ratingSum} + ${stars}`,
      ratingCount: sql`${driverProfiles.ratingCount} + 1`,
    })
    .where(eq(driverProfiles.userId, driverId));
}
