import { Controller, Get, Query } from '@nestjs/common';
import {
  addressSchema,
  geocodeResultSchema,
  geocodeSearchQuerySchema,
  reverseGeocodeQuerySchema,
  routeQuerySchema,
  routeResponseSchema,
  type Address,
  type Coordinates,
  type GeocodeResult,
  type GeocodeSearchQuery,
  type RouteQuery,
  type RouteResponse,
} from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { Geocoder } from './geocoder.ts';

@Controller('geocode')
export class GeocodingController {
  constructor(private readonly geocoder: Geocoder) {}

  @Get('search')
  @RespondWith(geocodeResultSchema.array())
  searchAddresses(
    @Query({ schema: geocodeSearchQuerySchema }) { query, lat, lng }: GeocodeSearchQuery,
  ): Promise<GeocodeResult[]> {
    const origin = lat === undefined || lng === undefined ? null : { lat, lng };
    return this.geocoder.searchAddresses(query, origin);
  }

  @Get('reverse')
  @RespondWith(addressSchema)
  findAddress(@Query({ schema: reverseGeocodeQuerySchema }) point: Coordinates): Promise<Address> {
    return this.geocoder.findAddress(point);
  }

  @Get('route')
  @RespondWith(routeResponseSchema)
  getRoute(@Query({ schema: routeQuerySchema }) query: RouteQuery): RouteResponse {
    const from = { lat: query.fromLat, lng: query.fromLng };
    const to = { lat: query.toLat, lng: query.toLng };
    return { points: this.geocoder.getRoute(from, to) };
  }
}
