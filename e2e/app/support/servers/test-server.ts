import type { TestServer as RealServer } from '@tipahiya/dev-server';
import type { RealtimeClient } from '@/lib/realtime-client';
import type { LoopbackProxy } from '../loopback-proxy';

export const SERVER_SETTINGS = {
  SUPPORT_PHONE: '+919000000000',
  PAYMENT_INSTRUCTIONS: 'Pay by UPI to tipahiya@example',
};

/** What a test can do with either server. */
export interface TestServer extends Pick<RealServer, 'setVerification' | 'setTipRate' | 'setMeterTariff'> {
  readonly url: string;
  createRealtimeClient: (proxy: LoopbackProxy) => RealtimeClient;
  /** The server's clock stands still otherwise. Resolves when the work that became due is done. */
  advanceTime: (durationMs: number) => Promise<void>;
  findLatestCode: (phone: string) => Promise<string | undefined>;
}
