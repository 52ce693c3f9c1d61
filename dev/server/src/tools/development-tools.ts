import type { SmsMessage } from '@tipahiya/api';
import type { RequestHandler } from 'express';
import { READINESS_PATH } from '../development-settings.ts';
import type { DevelopmentBackend } from './backend.ts';
import { SIMULATED_DRIVERS, TEST_LOGIN_PHONES } from './sample-data.ts';
import { seedMeterTariffs, seedTestLogins } from './seeding.ts';
import { startSimulator } from './simulator/simulator.ts';
import { prepareTestLoginRequest } from './test-login-requests.ts';

const SEEDED_PHONES = [...TEST_LOGIN_PHONES, ...SIMULATED_DRIVERS.map((driver) => driver.phone)];

/** The test logins, sample data and simulated drivers that both development servers have. */
export class DevelopmentTools {
  private readyBackend: DevelopmentBackend | null = null;

  constructor(private readonly printLine: (line: string) => void = console.log) {}

  /** Must run after the server's body parser and before its routes. */
  readonly middleware: RequestHandler = async (request, response, next) => {
    if (request.path === READINESS_PATH) {
      response.sendStatus(this.readyBackend ? 204 : 503);
      return;
    }
    if (this.readyBackend) await prepareTestLoginRequest(this.readyBackend, request);
    next();
  };

  /** Omits the codes of seeded accounts, which nobody has to type. */
  readonly printSms = ({ phone, kind, text }: SmsMessage): void => {
    if (kind !== 'sign_in' || !SEEDED_PHONES.includes(phone)) this.printLine(`SMS to ${phone}: ${text}`);
  };

  /** The server must be listening. */
  async start(
    backend: DevelopmentBackend,
    { simulatesDrivers }: { simulatesDrivers: boolean },
  ): Promise<void> {
    await seedMeterTariffs(backend);
    await seedTestLogins(backend);
    if (simulatesDrivers) await startSimulator(backend, this.printLine);
    this.readyBackend = backend;
  }
}
