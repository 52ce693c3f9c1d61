import { Inject, Injectable } from '@nestjs/common';
import { Database, type SmsCategory } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { CONFIG, type Config } from '../common/config.ts';
import { formatIndianDate } from '../common/indian-date.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { SERVER_ADAPTERS, type ServerAdapters } from '../server-adapters.ts';
import type { SmsMessage } from './sms-sender.ts';
import { addToDailyCount, type DailyCountKey } from './sms.repository.ts';

const DAILY_LIMIT_SETTINGS = {
  sign_in: 'SMS_SIGN_IN_LIMIT_PER_DAY',
  trip: 'SMS_TRIP_LIMIT_PER_DAY',
} as const satisfies Record<SmsCategory, keyof Config>;

@Injectable()
export class SmsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(SERVER_ADAPTERS) private readonly adapters: ServerAdapters,
  ) {}

  /** Throws SMS_UNAVAILABLE when the daily limit is reached or the gateway fails. Such a message is not counted. */
  async sendMessage(message: SmsMessage): Promise<void> {
    const countKey: DailyCountKey = {
      day: formatIndianDate(this.clock.getCurrentTime()),
      category: message.kind === 'sign_in' ? 'sign_in' : 'trip',
    };
    const messageCount = await addToDailyCount(this.database.executor, countKey, 1);
    try {
      this.assertWithinDailyLimit(countKey.category, messageCount);
      await this.adapters.smsSender.send(message);
    } catch (error) {
      this.logger.error({ error, kind: message.kind }, 'SMS not sent');
      await addToDailyCount(this.database.executor, countKey, -1);
      throw new ApiError(
        'SMS_UNAVAILABLE',
        'the SMS gateway is unavailable or the daily SMS limit is reached',
      );
    }
  }

  private assertWithinDailyLimit(category: SmsCategory, messageCount: number): void {
    const setting = DAILY_LIMIT_SETTINGS[category];
    if (messageCount > this.config[setting])
      throw new Error(`${setting} of ${this.config[setting]} is reached`);
  }
}
