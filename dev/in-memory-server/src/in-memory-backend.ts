import type { DevelopmentBackend } from '@tipahiya/dev-server/tools';
import type { InMemoryServer } from './in-memory-server.ts';

export function createInMemoryBackend(server: InMemoryServer): DevelopmentBackend {
  const { store, url, clock, smsSender } = server;
  return {
    url,
    clock,
    smsSender,
    setVerification: (driverId, verification) => server.setVerification(driverId, verification),
    setMeterTariff: (tariff) => server.setMeterTariff(tariff),
    findUserId(phone) {
      const user = store.findUserByPhone(phone);
      return Promise.resolve(user?.role ? user.id : undefined);
    },
    findLatestPingTime(driverId) {
      const location = store.drivers.get(driverId)?.online && store.locationsByDriverId.get(driverId);
      return Promise.resolve(location ? new Date(location.updatedAt) : undefined);
    },
    listSearches: () => Promise.resolve(store.listSearchingTrips()),
    hasMeterTariffs: () => Promise.resolve(store.meterTariffsByMode.size > 0),
    deleteCodeRequests(phone) {
      store.signInsByPhone.get(phone)?.requestTimesMs.splice(0);
      return Promise.resolve();
    },
  };
}
