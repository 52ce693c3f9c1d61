import type { DriverLocationRow } from '@tipahiya/database';
import type { DriverLocation, DriverProfile } from '@tipahiya/shared';
import type { DriverDetails } from './drivers.repository.ts';

export function buildPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}

export function mapDriverLocation({ lat, lng, updatedAt }: DriverLocationRow, now: Date): DriverLocation {
  return {
    lat,
    lng,
    updatedAt: updatedAt.toISOString(),
    ageMs: Math.max(0, now.getTime() - updatedAt.getTime()),
  };
}

export function mapDriverProfile({ user, profile, location }: DriverDetails, now: Date): DriverProfile {
  return {
    userId: user.id,
    name: user.name,
    phone: user.phone ?? '',
    photoUrl: buildPhotoUrl(profile.photoId),
    mode: profile.mode,
    vehicleNo: profile.vehicleNo,
    licenceNo: profile.licenceNo,
    badgeNo: profile.badgeNo,
    verification: profile.verification,
    rejectionReason: profile.rejectionReason,
    online: profile.online,
    location: location && mapDriverLocation(location, now),
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
  };
}
