import { findFixedAddress, searchFixedAddresses } from '@tipahiya/dev-server/fakes/fixed-addresses';
import * as Api from '@tipahiya/shared';
import type { Store } from '../store.ts';
import type { AddRoute } from './route-table.ts';

export function addReferenceDataRoutes(addRoute: AddRoute, store: Store, supportPhone: string | null): void {
  const updatedAt = store.now.toISOString();
  addRoute('get', '/tip-rates', 'any', (): Api.TipRate[] =>
    Api.MODES.map((mode) => ({ mode, ratePerKm: store.tipRatesByMode[mode], updatedAt })),
  );

  addRoute('get', '/meter-tariffs', 'any', () => [...store.meterTariffsByMode.values()]);

  addRoute('get', '/support', 'any', (): Api.SupportContact => ({ phone: supportPhone }));

  addRoute('get', '/geocode/search', 'any', ({ parseQuery }) => {
    const { query, lat, lng } = parseQuery(Api.geocodeSearchQuerySchema);
    return searchFixedAddresses(query, lat === undefined || lng === undefined ? null : { lat, lng });
  });

  addRoute('get', '/geocode/reverse', 'any', ({ parseQuery }) =>
    findFixedAddress(parseQuery(Api.reverseGeocodeQuerySchema)),
  );

  addRoute('get', '/geocode/route', 'any', ({ parseQuery }): Api.RouteResponse => {
    const { fromLat, fromLng, toLat, toLng } = parseQuery(Api.routeQuerySchema);
    return {
      points: [
        { lat: fromLat, lng: fromLng },
        { lat: toLat, lng: toLng },
      ],
    };
  });
}
