import type { GpsFix } from '@tipahiya/shared';
import type { RoleServices, SessionServices } from '@/services/session-services';

export interface DriverServices extends RoleServices {
  /** Called by the location task, possibly with no view mounted. */
  handleBackgroundFixes: (fixes: GpsFix[]) => Promise<void>;
}

/** Creates the stores and listeners of a driver's session. It may wait for storage, but not for a request. */
export function startDriverServices(_services: SessionServices): Promise<DriverServices> {
  return Promise.resolve({ handleBackgroundFixes: () => Promise.resolve(), stop: () => undefined });
}
