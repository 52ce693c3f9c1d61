import { Body, Controller, Delete, Get, HttpStatus, Patch, Post } from '@nestjs/common';
import {
  createFavouriteAddressRequestSchema,
  favouriteAddressSchema,
  renameFavouriteRequestSchema,
  type CreateFavouriteAddressRequest,
  type RenameFavouriteRequest,
} from '@tipahiya/shared';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { RespondWith, RespondWithNoContent } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import type { Favourite } from './favourite.mapper.ts';
import { FavouritesService } from './favourites.service.ts';

@Controller('favourites/addresses')
@RequireRole('rider')
export class FavouriteAddressesController {
  constructor(private readonly favouritesService: FavouritesService) {}

  @Get()
  @RespondWith(favouriteAddressSchema.array())
  listAddresses(@CurrentUserId() riderId: string): Promise<Favourite[]> {
    return this.favouritesService.listFavourites(riderId, 'address');
  }

  @Post()
  @RespondWith(favouriteAddressSchema, HttpStatus.CREATED)
  createAddress(
    @CurrentUserId() riderId: string,
    @Body({ schema: createFavouriteAddressRequestSchema }) body: CreateFavouriteAddressRequest,
  ): Promise<Favourite> {
    return this.favouritesService.createAddress(riderId, body);
  }

  @Patch(':id')
  @RespondWith(favouriteAddressSchema)
  renameAddress(
    @CurrentUserId() riderId: string,
    @IdParameter() favouriteId: string,
    @Body({ schema: renameFavouriteRequestSchema }) body: RenameFavouriteRequest,
  ): Promise<Favourite> {
    return this.favouritesService.renameFavourite(riderId, 'address', favouriteId, body.label);
  }

  @Delete(':id')
  @RespondWithNoContent()
  deleteAddress(@CurrentUserId() riderId: string, @IdParameter() favouriteId: string): Promise<void> {
    return this.favouritesService.deleteFavourite(riderId, 'address', favouriteId);
  }
}
