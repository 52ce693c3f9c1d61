import { Controller, Get, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { AllowAnonymous } from '../sessions/access.decorators.ts';
import { DriverProfilesService } from './driver-profiles.service.ts';

@Controller('photos')
export class PhotosController {
  constructor(private readonly driverProfilesService: DriverProfilesService) {}

  /** The random id is the access control. A new photo gets a new id, so a cached copy is never stale. */
  @Get(':id')
  @AllowAnonymous()
  @ApiOkResponse({ content: { 'image/jpeg': {} } })
  async getPhoto(@IdParameter() photoId: string, @Res() response: Response): Promise<void> {
    const jpeg = await this.driverProfilesService.getPhoto(photoId);
    response.type('image/jpeg').set('Cache-Control', 'private, max-age=86400').send(jpeg);
  }
}
