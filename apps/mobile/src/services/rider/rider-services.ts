import type { RoleServices, SessionServices } from '@/services/session-services';

export type RiderServices = RoleServices;

/** Creates the stores and listeners of a rider's session. It may wait for storage, but not for a request. */
export function startRiderServices(_services: SessionServices): Promise<RiderServices> {
  return Promise.resolve({ stop: () => undefined });
}
