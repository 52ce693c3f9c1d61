import { z } from 'zod';
import { parseBadgeNo, parseLicenceNo, parseVehicleNo } from '../input/driver-documents.ts';
import { parseName } from '../input/text.ts';
import {
  coordinatesSchema,
  createParsedStringSchema,
  idSchema,
  modeSchema,
  timestampSchema,
} from './common.ts';

export const VERIFICATION_STATES = ['pending', 'verified', 'rejected'] as const;
export type Verification = (typeof VERIFICATION_STATES)[number];

export const driverLocationSchema = coordinatesSchema
  .extend({
    updatedAt: timestampSchema,
    ageMs: z.int().describe("Age by the server's clock at the time of the response"),
  })
  .meta({ id: 'DriverLocation' });
export type DriverLocation = z.infer<typeof driverLocationSchema>;

export const photoUrlSchema = z.string().nullable().describe('A path on this server; needs no session');
export const ratingAvgSchema = z.number().describe('Rounded to two decimals; 0 before the first rating');

export const driverProfileSchema = z
  .object({
    userId: idSchema,
    name: z.string(),
    phone: z.string(),
    photoUrl: photoUrlSchema,
    mode: modeSchema,
    vehicleNo: z.string(),
    licenceNo: z.string(),
    badgeNo: z.string(),
    verification: z.enum(VERIFICATION_STATES),
    rejectionReason: z.string().nullable(),
    online: z.boolean(),
    location: driverLocationSchema.nullable(),
    ratingAvg: ratingAvgSchema,
    ratingCount: z.int(),
  })
  .meta({ id: 'DriverProfile' });
export type DriverProfile = z.infer<typeof driverProfileSchema>;

export const saveDriverProfileRequestSchema = z.object({
  name: createParsedStringSchema(parseName),
  mode: modeSchema,
  vehicleNo: createParsedStringSchema(parseVehicleNo),
  licenceNo: createParsedStringSchema(parseLicenceNo),
  badgeNo: createParsedStringSchema(parseBadgeNo),
});
export type SaveDriverProfileRequest = z.infer<typeof saveDriverProfileRequestSchema>;

export const saveDriverPhotoRequestSchema = z.object({ imageBase64: z.string().min(1) });
export type SaveDriverPhotoRequest = z.infer<typeof saveDriverPhotoRequestSchema>;

export const setOnlineRequestSchema = z.object({ online: z.boolean() });
export type SetOnlineRequest = z.infer<typeof setOnlineRequestSchema>;
