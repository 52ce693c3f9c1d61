import type { RatingRow } from '@tipahiya/database';
import type { Rating } from '@tipahiya/shared';

export function mapRating(row: RatingRow): Rating {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
