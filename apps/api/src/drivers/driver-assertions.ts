import type { DriverProfileRow } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';

export function assertDriverIsVerified(
  profile: DriverProfileRow | undefined,
): asserts profile is DriverProfileRow {
  if (profile?.verification === 'verified') return;
  throw new ApiError(
    'DRIVER_NOT_VERIFIED',
    `verification is ${profile?.verification ?? 'not requested'}, expected verified`,
  );
}
