import { QueryObserver } from '@tanstack/react-query';
import { startQueryPersistence } from '@/lib/query-persistence';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { openUserStorage } from '@/lib/user-storage';
import { createUserQueryOptions } from '@/queries/user';
import type { CoreServices } from './core-services';
import { CurrentTripService, loadLastTripStore } from './current-trip-service';
import { startDriverServices, type DriverServices } from './driver/driver-services';
import { startRiderServices, type RiderServices } from './rider/rider-services';
import { startServerSync } from './server-sync';
import type { SessionServices, StopReason } from './session-services';
import { writeStoredSession, type StoredSession } from './stored-session';

type ServicesOfRole =
  { role: 'rider'; roleServices: RiderServices } | { role: 'driver'; roleServices: DriverServices };

/** The running services of a signed-in user who has a role. */
export type RoleSession = ServicesOfRole & { services: SessionServices; stop: (reason: StopReason) => void };

async function startServicesOfRole(services: SessionServices): Promise<ServicesOfRole> {
  return services.initialUser.role === 'driver'
    ? { role: 'driver', roleServices: await startDriverServices(services) }
    : { role: 'rider', roleServices: await startRiderServices(services) };
}

function startUserPersistence(services: SessionServices, token: string): Unsubscribe {
  const { secureStorage, crashReporter } = services.dependencies;
  let storedUser = services.initialUser;

  return new QueryObserver(services.queryClient, createUserQueryOptions(services)).subscribe(
    ({ data: user }) => {
      if (user === undefined || user === storedUser) return;
      storedUser = user;
      writeStoredSession(secureStorage, { token, user }).catch(crashReporter.reportError);
    },
  );
}

/** Resolves when the stored data has been read. It waits for no request. */
export async function startRoleSession(
  core: CoreServices,
  { token, user }: StoredSession,
  onRevoked: () => void,
): Promise<RoleSession> {
  const { storage, crashReporter } = core.dependencies;
  const userStorage = openUserStorage(storage, user.id);
  const stopQueryPersistence = await startQueryPersistence(core.queryClient, userStorage, crashReporter);
  const currentTrip = new CurrentTripService(core, await loadLastTripStore(userStorage));
  const services: SessionServices = { ...core, initialUser: user, userStorage, currentTrip };

  // The role's listeners are registered before the first fetch and the first event.
  const servicesOfRole = await startServicesOfRole(services);
  const stopSharedServices = combineUnsubscribes(
    currentTrip.start(),
    startUserPersistence(services, token),
    startServerSync(core, token, onRevoked),
    stopQueryPersistence,
    userStorage.close,
  );

  return {
    ...servicesOfRole,
    services,
    stop(reason) {
      servicesOfRole.roleServices.stop(reason);
      stopSharedServices();
    },
  };
}
