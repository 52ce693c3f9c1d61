import { ApiError, SECOND_MS } from '@tipahiya/shared';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Counts each user's requests in this process, in windows of one minute. */
export class UserRateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(private readonly limitPerMinute: number) {
    this.limiter = new RateLimiterMemory({ points: limitPerMinute, duration: 60 });
  }

  /** Throws RATE_LIMITED when this request exceeds the limit. */
  async countRequest(userId: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(userId);
    if (consumedPoints <= this.limitPerMinute) return;

    const retryAfterSeconds = Math.ceil(msBeforeNext / SECOND_MS);
    throw new ApiError('RATE_LIMITED', `over ${this.limitPerMinute} requests in a minute`, retryAfterSeconds);
  }
}
