import { z } from 'zod';
import { parseComment } from '../input/text.ts';
import { createParsedStringSchema, idSchema, timestampSchema } from './common.ts';

const starsSchema = z.int().min(1).max(5);

export const ratingSchema = z
  .object({
    tripId: idSchema,
    riderId: idSchema,
    driverStars: starsSchema,
    appStars: starsSchema,
    comment: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Rating' });
export type Rating = z.infer<typeof ratingSchema>;

export const createRatingRequestSchema = z.object({
  tripId: idSchema,
  driverStars: starsSchema,
  appStars: starsSchema,
  comment: createParsedStringSchema(parseComment).optional(),
});
export type CreateRatingRequest = z.infer<typeof createRatingRequestSchema>;
