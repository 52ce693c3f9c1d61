import { Body, Controller, Delete, Get, HttpStatus, Patch, Post } from '@nestjs/common';
import {
  createFavouriteRouteRequestSchema,
  favouriteRouteSchema,
  renameFavouriteRequestSchema,
  type CreateFavouriteRouteRequest,
  type RenameFavouriteRequest,
} from '@tipahiya/shared';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { RespondWith, RespondWithNoContent } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import type { Favourite } from './favourite.mapper.ts';
import { FavouritesService } from './favourites.service.ts';

@Controller('favourites/routes')
@RequireRole('rider')
export class FavouriteRoutesController {
  constructor(private readonly favouritesService: FavouritesService) {}

  @Get()
  @RespondWith(favouriteRouteSchema.array())
  listRoutes(@CurrentUserId() riderId: string): Promise<Favourite[]> {
    return this.favouritesService.listFavourites(riderId, 'route');
  }

  @Post()
  @RespondWith(favouriteRouteSchema, HttpStatus.CREATED)
  createRoute(
    @CurrentUserId() riderId: string,
    @Body({ schema: createFavouriteRouteRequestSchema }) body: CreateFavouriteRouteRequest,
  ): Promise<Favourite> {
    return this.favouritesService.createRoute(riderId, body);
  }

  @Patch(':id')
  @RespondWith(favouriteRouteSchema)
  renameRoute(
    @CurrentUserId() riderId: string,
    @IdParameter() favouriteId: string,
    @Body({ schema: renameFavouriteRequestSchema }) body: RenameFavouriteRequest,
  ): Promise<Favourite> {
    return this.favouritesService.renameFavourite(riderId, 'route', favouriteId, body.label);
  }

  @Delete(':id')
  @RespondWithNoContent()
  deleteRoute(@CurrentUserId() riderId: string, @IdParameter() favouriteId: string): Promise<void> {
    return this.favouritesService.deleteFavourite(riderId, 'route', favouriteId);
  }
}
