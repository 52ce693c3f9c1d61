import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import { updateUserRequestSchema, userSchema, type UpdateUserRequest, type User } from '@tipahiya/shared';
import { RespondWith, RespondWithNoContent } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { UsersService } from './users.service.ts';

@Controller('users/me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @RespondWith(userSchema)
  getUser(@CurrentUserId() userId: string): Promise<User> {
    return this.usersService.getUser(userId);
  }

  /** A driver's name changes through PUT /drivers/me, which resets the verification. */
  @Patch()
  @RequireRole('rider')
  @RespondWith(userSchema)
  updateUser(
    @CurrentUserId() userId: string,
    @Body({ schema: updateUserRequestSchema }) body: UpdateUserRequest,
  ): Promise<User> {
    return this.usersService.renameUser(userId, body.name);
  }

  @Delete()
  @RespondWithNoContent()
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.usersService.deleteAccount(userId);
  }
}
