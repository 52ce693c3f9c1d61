import type * as Api from '@tipahiya/shared';
import { HttpClient } from './http-client.ts';

/** One user's access to the public API, for simulated drivers, tests and benchmarks. */
export class ApiClient extends HttpClient {
  requestCode(phone: string): Promise<Api.RequestCodeResponse> {
    return this.requestBody('POST', '/auth/request-code', { phone });
  }

  verifyCode(phone: string, code: string): Promise<Api.VerifyCodeResponse> {
    return this.requestBody('POST', '/auth/verify', { phone, code });
  }

  setRole(role: Api.Role, name: string): Promise<Api.User> {
    return this.requestBody('POST', '/auth/role', { role, name });
  }

  signOut(): Promise<void> {
    return this.requestBody('POST', '/auth/sign-out');
  }

  getUser(): Promise<Api.User> {
    return this.requestBody('GET', '/users/me');
  }

  renameUser(name: string): Promise<Api.User> {
    return this.requestBody('PATCH', '/users/me', { name });
  }

  deleteAccount(): Promise<void> {
    return this.requestBody('DELETE', '/users/me');
  }

  getDriverProfile(): Promise<Api.DriverProfile> {
    return this.requestBody('GET', '/drivers/me');
  }

  saveDriverProfile(profile: Api.SaveDriverProfileRequest): Promise<Api.DriverProfile> {
    return this.requestBody('PUT', '/drivers/me', profile);
  }

  saveDriverPhoto(imageBase64: string): Promise<Api.DriverProfile> {
    return this.requestBody('PUT', '/drivers/me/photo', { imageBase64 });
  }

  setOnline(online: boolean): Promise<Api.DriverProfile> {
    return this.requestBody('PUT', '/drivers/me/online', { online });
  }

  sendPing({ lat, lng }: Api.Coordinates): Promise<Api.PingResponse> {
    return this.requestBody('POST', '/drivers/me/ping', { lat, lng });
  }

  getEarnings(): Promise<Api.Earnings> {
    return this.requestBody('GET', '/drivers/me/earnings');
  }

  listHails(): Promise<Api.Hail[]> {
    return this.requestBody('GET', '/hails');
  }

  acceptHail(hailId: string): Promise<Api.Trip> {
    return this.requestBody('POST', `/hails/${hailId}/accept`);
  }

  ignoreHail(hailId: string): Promise<void> {
    return this.requestBody('POST', `/hails/${hailId}/ignore`);
  }

  createTrip(request: Api.CreateTripRequest): Promise<Api.Trip> {
    return this.requestBody('POST', '/trips', request);
  }

  getActiveTrip(): Promise<Api.ActiveTripResponse> {
    return this.requestBody('GET', '/trips/active');
  }

  getTrip(tripId: string): Promise<Api.Trip> {
    return this.requestBody('GET', `/trips/${tripId}`);
  }

  listCompletedTrips(cursor = ''): Promise<Api.TripPage> {
    return this.requestBody('GET', `/trips?status=completed&cursor=${cursor}`);
  }

  cancelTrip(tripId: string): Promise<Api.Trip> {
    return this.requestBody('POST', `/trips/${tripId}/cancel`);
  }

  markArrived(tripId: string): Promise<Api.Trip> {
    return this.requestBody('POST', `/trips/${tripId}/arrive`);
  }

  startTrip(tripId: string): Promise<Api.Trip> {
    return this.requestBody('POST', `/trips/${tripId}/start`);
  }

  completeTrip(tripId: string, request: Api.CompleteTripRequest): Promise<Api.Trip> {
    return this.requestBody('POST', `/trips/${tripId}/complete`, request);
  }

  sendTripMessage(tripId: string, request: Api.SendTripMessageRequest): Promise<Api.Trip> {
    return this.requestBody('POST', `/trips/${tripId}/messages`, request);
  }

  rateTrip(request: Api.CreateRatingRequest): Promise<Api.Rating> {
    return this.requestBody('POST', '/ratings', request);
  }

  listFavouriteAddresses(): Promise<Api.FavouriteAddress[]> {
    return this.requestBody('GET', '/favourites/addresses');
  }

  createFavouriteAddress(request: Api.CreateFavouriteAddressRequest): Promise<Api.FavouriteAddress> {
    return this.requestBody('POST', '/favourites/addresses', request);
  }

  renameFavouriteAddress(favouriteId: string, label: string): Promise<Api.FavouriteAddress> {
    return this.requestBody('PATCH', `/favourites/addresses/${favouriteId}`, { label });
  }

  deleteFavouriteAddress(favouriteId: string): Promise<void> {
    return this.requestBody('DELETE', `/favourites/addresses/${favouriteId}`);
  }

  listFavouriteRoutes(): Promise<Api.FavouriteRoute[]> {
    return this.requestBody('GET', '/favourites/routes');
  }

  createFavouriteRoute(request: Api.CreateFavouriteRouteRequest): Promise<Api.FavouriteRoute> {
    return this.requestBody('POST', '/favourites/routes', request);
  }

  renameFavouriteRoute(favouriteId: string, label: string): Promise<Api.FavouriteRoute> {
    return this.requestBody('PATCH', `/favourites/routes/${favouriteId}`, { label });
  }

  deleteFavouriteRoute(favouriteId: string): Promise<void> {
    return this.requestBody('DELETE', `/favourites/routes/${favouriteId}`);
  }

  listTipRates(): Promise<Api.TipRate[]> {
    return this.requestBody('GET', '/tip-rates');
  }

  listMeterTariffs(): Promise<Api.MeterTariff[]> {
    return this.requestBody('GET', '/meter-tariffs');
  }

  getSupportContact(): Promise<Api.SupportContact> {
    return this.requestBody('GET', '/support');
  }

  searchAddresses(query: string, { lat, lng }: Api.Coordinates): Promise<Api.GeocodeResult[]> {
    return this.requestBody(
      'GET',
      `/geocode/search?query=${encodeURIComponent(query)}&lat=${lat}&lng=${lng}`,
    );
  }

  findAddress({ lat, lng }: Api.Coordinates): Promise<Api.Address> {
    return this.requestBody('GET', `/geocode/reverse?lat=${lat}&lng=${lng}`);
  }
}
