import { z } from 'zod';
import { parseLabel } from '../input/text.ts';
import { addressInputSchema, addressSchema, createParsedStringSchema, idSchema } from './common.ts';

const favouriteSchema = z.object({ id: idSchema, riderId: idSchema, label: z.string() });

export const favouriteAddressSchema = favouriteSchema
  .extend(addressSchema.shape)
  .meta({ id: 'FavouriteAddress' });
export type FavouriteAddress = z.infer<typeof favouriteAddressSchema>;

export const favouriteRouteSchema = favouriteSchema
  .extend({ pickup: addressSchema, drop: addressSchema })
  .meta({ id: 'FavouriteRoute' });
export type FavouriteRoute = z.infer<typeof favouriteRouteSchema>;

export const renameFavouriteRequestSchema = z.object({ label: createParsedStringSchema(parseLabel) });
export type RenameFavouriteRequest = z.infer<typeof renameFavouriteRequestSchema>;

export const createFavouriteAddressRequestSchema = renameFavouriteRequestSchema.extend(
  addressInputSchema.shape,
);
export type CreateFavouriteAddressRequest = z.infer<typeof createFavouriteAddressRequestSchema>;

export const createFavouriteRouteRequestSchema = renameFavouriteRequestSchema.extend({
  pickup: addressInputSchema,
  drop: addressInputSchema,
});
export type CreateFavouriteRouteRequest = z.infer<typeof createFavouriteRouteRequestSchema>;
