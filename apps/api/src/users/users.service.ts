import { Injectable } from '@nestjs/common';
import { Database, type Executor } from '@tipahiya/database';
import { ApiError, type User } from '@tipahiya/shared';
import { Decimal } from 'decimal.js';
import { getTipBalance } from '../balances/balances.repository.ts';
import { Clock } from '../common/clock.ts';
import { lockDriverProfile } from '../drivers/drivers.repository.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { deleteUserSessions } from '../sessions/sessions.repository.ts';
import { assertNoActiveTrip } from '../trips/trip-assertions.ts';
import { eraseDriverData, eraseRiderData } from './personal-data.repository.ts';
import { mapUser } from './user.mapper.ts';
import { getUser, lockUser, updateUser } from './users.repository.ts';

async function eraseRider(transaction: Executor, riderId: string): Promise<void> {
  await assertNoActiveTrip(transaction, riderId, 'delete the account');
  await eraseRiderData(transaction, riderId);
}

async function eraseDriver(transaction: Executor, driverId: string): Promise<void> {
  await lockDriverProfile(transaction, driverId);
  await assertNoActiveTrip(transaction, driverId, 'delete the account');

  const tipBalance = await getTipBalance(transaction, driverId);
  if (new Decimal(tipBalance).greaterThan(0)) {
    throw new ApiError(
      'TIP_BALANCE_UNSETTLED',
      `cannot delete the account: tip balance is ${tipBalance}, expected 0`,
    );
  }
  await eraseDriverData(transaction, driverId);
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly realtimeGateway: RealtimeGateway,
  ) {}

  async getUser(userId: string): Promise<User> {
    return mapUser(await getUser(this.database.executor, userId));
  }

  renameUser(userId: string, name: string): Promise<User> {
    return this.database.runTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      return mapUser(await updateUser(transaction, userId, { name }));
    });
  }

  async deleteAccount(userId: string): Promise<void> {
    const revokedTokenHashes = await this.database.runTransaction(async (transaction) => {
      const { role } = await lockUser(transaction, userId);
      if (role === 'rider') await eraseRider(transaction, userId);
      if (role === 'driver') await eraseDriver(transaction, userId);
      await updateUser(transaction, userId, {
        phone: null,
        name: '',
        deletedAt: this.clock.getCurrentTime(),
      });
      return deleteUserSessions(transaction, userId);
    });
    this.realtimeGateway.disconnectSessions(revokedTokenHashes);
  }
}
