import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { ApiError, type DriverProfile, type SaveDriverProfileRequest } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { assertNoActiveTrip } from '../trips/trip-assertions.ts';
import { lockUser, updateUser } from '../users/users.repository.ts';
import { deletePhoto, findPhoto, insertPhoto } from './driver-photos.repository.ts';
import { mapDriverProfile } from './driver.mapper.ts';
import {
  findDriverDetails,
  lockDriverProfile,
  updateDriverProfile,
  upsertDriverProfile,
  type DriverDetails,
} from './drivers.repository.ts';
import { encodePhoto } from './photo-encoding.ts';

const AWAITING_VERIFICATION = { verification: 'pending', online: false } as const;

function createMissingProfileError(): ApiError {
  return new ApiError('NOT_FOUND', 'the driver has no profile; PUT /drivers/me creates it');
}

function isUnchanged({ user, profile }: DriverDetails, request: SaveDriverProfileRequest): boolean {
  return (
    user.name === request.name &&
    profile.mode === request.mode &&
    profile.vehicleNo === request.vehicleNo &&
    profile.licenceNo === request.licenceNo &&
    profile.badgeNo === request.badgeNo
  );
}

@Injectable()
export class DriverProfilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async findProfile(driverId: string): Promise<DriverProfile | undefined> {
    const details = await findDriverDetails(this.database.executor, driverId);
    return details && mapDriverProfile(details, this.clock.getCurrentTime());
  }

  async getProfile(driverId: string): Promise<DriverProfile> {
    const profile = await this.findProfile(driverId);
    if (!profile) throw createMissingProfileError();
    return profile;
  }

  /** Requests verification, unless a verified driver has changed nothing. */
  async saveProfile(driverId: string, request: SaveDriverProfileRequest): Promise<DriverProfile> {
    await this.database.runTransaction(async (transaction) => {
      await lockUser(transaction, driverId);
      await lockDriverProfile(transaction, driverId);
      await assertNoActiveTrip(transaction, driverId, 'edit the profile');
      const details = await findDriverDetails(transaction, driverId);
      if (details?.profile.verification === 'verified' && isUnchanged(details, request)) return;

      const { name, ...profileFields } = request;
      await upsertDriverProfile(transaction, {
        userId: driverId,
        ...profileFields,
        ...AWAITING_VERIFICATION,
      });
      await updateUser(transaction, driverId, { name });
    });
    return this.getProfile(driverId);
  }

  /** Requests verification, unless the photo is the stored one. */
  async savePhoto(driverId: string, imageBase64: string): Promise<DriverProfile> {
    const jpeg = await encodePhoto(imageBase64);
    await this.database.runTransaction(async (transaction) => {
      const profile = await lockDriverProfile(transaction, driverId);
      if (!profile) throw createMissingProfileError();
      await assertNoActiveTrip(transaction, driverId, 'change the photo');
      const storedJpeg = profile.photoId ? await findPhoto(transaction, profile.photoId) : undefined;
      if (storedJpeg?.equals(jpeg)) return;

      const photoId = await insertPhoto(transaction, jpeg);
      await updateDriverProfile(transaction, driverId, { photoId, ...AWAITING_VERIFICATION });
      if (profile.photoId) await deletePhoto(transaction, profile.photoId);
    });
    return this.getProfile(driverId);
  }

  async getPhoto(photoId: string): Promise<Buffer> {
    const jpeg = await findPhoto(this.database.executor, photoId);
    if (!jpeg) throw new ApiError('NOT_FOUND', `photo ${photoId} does not exist`);
    return jpeg;
  }
}
