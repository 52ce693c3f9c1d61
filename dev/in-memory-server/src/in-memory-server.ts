import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FakeClock } from '@tipahiya/dev-server/fakes/fake-clock';
import type { PushMessage } from '@tipahiya/dev-server/fakes/recording-push-sender';
import { RecordingSmsSender } from '@tipahiya/dev-server/fakes/recording-sms-sender';
import { SECOND_MS, type MeterTariff, type Mode, type Verification } from '@tipahiya/shared';
import { createApp, type AppOptions } from './create-app.ts';
import { InProcessRealtimeClient } from './realtime/in-process-realtime-client.ts';
import { attachSocketBridge } from './realtime/socket-bridge.ts';
import { setVerification } from './routes/drivers.ts';
import { processDeadlines } from './search.ts';
import { Store } from './store.ts';

const LOOPBACK_HOST = '127.0.0.1';

export interface InMemoryServerOptions extends AppOptions {
  startTime?: Date;
  smsSender?: RecordingSmsSender;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

/** A stand-in for the real server, with the controls of startTestServer() that need no database. */
export class InMemoryServer {
  readonly store: Store;
  readonly clock: FakeClock;
  readonly smsSender: RecordingSmsSender;
  readonly pushMessages: PushMessage[];
  private readonly realtimeClients: InProcessRealtimeClient[] = [];
  private port: number;
  private closeListener: (() => Promise<void>) | null = null;

  constructor(private readonly options: InMemoryServerOptions) {
    this.store = new Store(options.startTime);
    this.clock = this.store.clock;
    this.pushMessages = this.store.pushMessages;
    this.smsSender = options.smsSender ?? new RecordingSmsSender();
    this.port = options.port ?? 0;
    this.clock.repeatTask(() => {
      processDeadlines(this.store);
      return Promise.resolve();
    }, SECOND_MS);
  }

  get url(): string {
    return `http://${LOOPBACK_HOST}:${this.port}`;
  }

  createRealtimeClient(): InProcessRealtimeClient {
    const client = new InProcessRealtimeClient(this.store);
    client.setServerRunning(this.closeListener !== null);
    this.realtimeClients.push(client);
    return client;
  }

  setVerification(driverId: string, verification: Verification, rejectionReason?: string): Promise<void> {
    setVerification(this.store, this.store.getDriver(driverId), verification, rejectionReason);
    return Promise.resolve();
  }

  setTipRate(mode: Mode, ratePerKm: string): Promise<void> {
    this.store.tipRatesByMode[mode] = Number(ratePerKm).toFixed(2);
    return Promise.resolve();
  }

  setMeterTariff(tariff: Omit<MeterTariff, 'updatedAt'>): Promise<void> {
    this.store.meterTariffsByMode.set(tariff.mode, { ...tariff, updatedAt: this.store.now.toISOString() });
    return Promise.resolve();
  }

  /** After stop(), listens on the same port with the same data. */
  async start(): Promise<void> {
    const httpServer = createServer(createApp(this.store, this.smsSender, this.options));
    const socketServer = attachSocketBridge(this.store, httpServer);
    await once(httpServer.listen(this.port, this.options.host ?? LOOPBACK_HOST), 'listening');
    this.port = (httpServer.address() as AddressInfo).port;
    this.closeListener = () => {
      httpServer.closeAllConnections();
      return socketServer.close();
    };
    for (const client of this.realtimeClients) client.setServerRunning(true);
  }

  async stop(): Promise<void> {
    for (const client of this.realtimeClients) client.setServerRunning(false);
    await this.closeListener?.();
    this.closeListener = null;
  }

  close(): Promise<void> {
    return this.stop();
  }
}

export async function startInMemoryServer(options: InMemoryServerOptions = {}): Promise<InMemoryServer> {
  const server = new InMemoryServer(options);
  await server.start();
  return server;
}
