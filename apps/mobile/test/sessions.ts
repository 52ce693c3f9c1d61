import { EventEmitter } from 'node:events';
import { createI18n } from '@/i18n/create-i18n';
import { createQueryClient } from '@/lib/query-client';
import { startRoleSession } from '@/services/role-session';
import { createConnectivityStore } from '@/stores/connectivity-store';
import { FakeStorage } from './fake-storage';

export const PICKUP = { lat: 12.9352, lng: 77.6245, text: 'Koramangala' };
const ROUTE = {
  pickup: PICKUP,
  drop: { lat: 12.9688, lng: 77.6377, text: 'Indiranagar' },
  routeDistanceKm: 4,
};

export function createTrip(overrides = {}) {
  const progress = { version: 2, status: 'accepted', cancelledBy: null, startedAt: null };
  return { id: 'trip-1', ...ROUTE, ...progress, tipRate: '3.00', messages: [], ...overrides };
}

export function createHail(overrides = {}) {
  return { id: 'hail-1', tripId: 'trip-1', ...ROUTE, pickupDistanceKm: 1, expiresInMs: 30_000, ...overrides };
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function resolveAfter(delayMs, result?) {
  return new Promise((resolve) => setTimeout(() => resolve(result), delayMs));
}

function addListener(emitter, eventName, listener) {
  emitter.on(eventName, listener);
  return () => emitter.off(eventName, listener);
}

const mockAsync = (result?) => jest.fn().mockResolvedValue(result);

function createNotifications() {
  const displayed = new Map();
  const scheduled = new Map();
  return {
    displayed,
    scheduled,
    getPermission: mockAsync('granted'),
    setChannel: mockAsync(),
    isChannelMuted: mockAsync(false),
    show: jest.fn(async (notification) => displayed.set(notification.id, notification)),
    schedule: async ({ id, title }, delayMs) => scheduled.set(id, { title, dueAtMs: Date.now() + delayMs }),
    dismiss: async (id) => [displayed, scheduled].forEach((notifications) => notifications.delete(id)),
  };
}

function createDependencies(events) {
  return {
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    realtimeClient: {
      connect: jest.fn(),
      disconnect: jest.fn(),
      isConnected: jest.fn(() => true),
      sendPing: mockAsync(true),
      on: (eventName, listener) => addListener(events, eventName, listener),
      onStatusChange: (listener) => addListener(events, 'status', listener),
    },
    appState: {
      isForeground: jest.fn(() => true),
      subscribe: (listener) => addListener(events, 'app_state', listener),
    },
    location: {
      getPermission: mockAsync('granted'),
      hasServicesEnabled: mockAsync(true),
      getCurrentFix: jest.fn().mockRejectedValue(new Error('no fix is available')),
      watchFixes: mockAsync(jest.fn()),
    },
    backgroundLocation: { isAvailable: mockAsync(true), start: mockAsync(), stop: mockAsync() },
    notifications: createNotifications(),
    speech: { speak: jest.fn(), stop: mockAsync() },
    haptics: { play: jest.fn() },
    keepAwake: { activate: mockAsync(), deactivate: mockAsync() },
    crashReporter: { reportError: jest.fn() },
  };
}

/** One user's services, on fake timers, with a mock for each adapter and for the HTTP client. */
abstract class TestSession {
  protected abstract readonly role;
  readonly events = new EventEmitter();
  readonly device = createDependencies(this.events);
  readonly i18n = createI18n(['en']);
  /** The body of the reply to each GET request. */
  readonly replies = {
    '/drivers/me': { verification: 'verified', online: true },
    '/hails': [],
    '/trips/active': { trip: null },
  };
  readonly http = {
    get: jest.fn(async (path) => ({ data: this.replies[path] ?? null })),
    post: jest.fn().mockResolvedValue({ data: { hails: [], tripVersion: null } }),
  };
  private roleSession;

  constructor(trip = null) {
    this.replies['/trips/active'] = { trip };
  }

  get services() {
    return this.roleSession.roleServices;
  }

  async start() {
    const core = {
      dependencies: this.device,
      http: this.http,
      i18n: this.i18n,
      queryClient: createQueryClient(this.device.crashReporter),
      connectivityStore: createConnectivityStore(),
    };
    const user = { id: 'user-1', role: this.role };
    this.roleSession = await startRoleSession(core, { token: 'token', user }, jest.fn());
    await advanceTime();
    return this;
  }

  async restart(downtimeMs = 0) {
    this.roleSession.stop('app_stopped');
    await advanceTime(downtimeMs);
    await this.start();
  }

  signOut() {
    this.roleSession.stop('session_ended');
    return advanceTime();
  }

  emitEvent(eventName, payload) {
    this.events.emit(eventName, payload);
    return advanceTime();
  }

  setForeground(isForeground) {
    this.device.appState.isForeground.mockReturnValue(isForeground);
    return this.emitEvent('app_state', isForeground);
  }
}

export class RiderSession extends TestSession {
  protected readonly role = 'rider';
}

/** The driver is verified and online. */
export class DriverSession extends TestSession {
  protected readonly role = 'driver';

  disconnectSocket() {
    this.device.realtimeClient.isConnected.mockReturnValue(false);
    this.device.realtimeClient.sendPing.mockResolvedValue(false);
  }

  /** Runs the location task for a parked phone. No timer fires, as on Android with the screen off. */
  async deliverFixes({ count, intervalMs = 5000 }) {
    for (let index = 0; index < count; index += 1) {
      jest.setSystemTime(Date.now() + intervalMs);
      await this.services.handleBackgroundFixes([{ ...PICKUP, timestampMs: Date.now() }]);
    }
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
