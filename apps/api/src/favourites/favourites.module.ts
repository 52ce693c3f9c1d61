import { Module } from '@nestjs/common';
import { FavouriteAddressesController } from './favourite-addresses.controller.ts';
import { FavouriteRoutesController } from './favourite-routes.controller.ts';
import { FavouritesService } from './favourites.service.ts';

@Module({
  controllers: [FavouriteAddressesController, FavouriteRoutesController],
  providers: [FavouritesService],
})
export class FavouritesModule {}
