import {
  IDLE_PING_INTERVAL_MS,
  isActiveStatus,
  SECOND_MS,
  TRIP_PING_INTERVAL_MS,
  type Coordinates,
  type GpsFix,
  type PingResponse,
} from '@tipahiya/shared';
import { createStore } from 'zustand';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import type { SessionServices } from '@/services/session-services';
import type { DriverTripService } from './driver-trip-service';
import type { DutyStore } from './duty-state';
import type { HailService } from './hail-service';

// Without this, a fix that comes slightly early would postpone the ping by a whole fix interval.
const EARLY_FIX_TOLERANCE_MS = 2 * SECOND_MS;
const HTTP_PING_TIMEOUT_MS = 2 * TRIP_PING_INTERVAL_MS;

interface LocationReporterOptions {
  services: SessionServices;
  driverTrip: DriverTripService;
  hailService: HailService;
  dutyStore: DutyStore;
  onPingStored: () => Promise<void>;
}

/** Six decimals are 0.1 m. Further digits would add a third to the size of a ping and of the track. */
function roundFix({ timestampMs, lat, lng, accuracyM }: GpsFix): GpsFix {
  return {
    timestampMs,
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    accuracyM: accuracyM && Number(accuracyM.toFixed(1)),
  };
}

/**
 * Stores the track and sends the pings, for the location task and the foreground watcher alike.
 * The fixes' timestamps are its only clock: with the screen off, Android pauses timers and the monotonic clock.
 */
export class LocationReporter {
  readonly positionStore = createStore<Coordinates | null>(() => null);
  private lastPingTimeMs = -Infinity;
  private pendingPing: Promise<boolean> | null = null;

  constructor(private readonly options: LocationReporterOptions) {}

  /** Resolves when the work is done, because Android runs timers only until the location task resolves. */
  readonly reportFixes = async (rawFixes: GpsFix[]): Promise<void> => {
    const fixes = rawFixes.map(roundFix);
    const latestFix = fixes.at(-1);
    if (!latestFix) return;
    this.positionStore.setState(latestFix, true);
    this.options.hailService.removeExpiredHails();
    await Promise.all([this.options.driverTrip.recordFixes(fixes), this.sendPingIfDue(latestFix)]);
  };

  private getPingIntervalMs(): number {
    const { driverTrip, services } = this.options;
    // While the socket is down, pings are also how hails arrive.
    const isIdle = !driverTrip.isOnTrip() && services.dependencies.realtimeClient.isConnected();
    return isIdle ? IDLE_PING_INTERVAL_MS : TRIP_PING_INTERVAL_MS;
  }

  private async sendPingIfDue({ timestampMs, lat, lng }: GpsFix): Promise<void> {
    if (!this.options.dutyStore.getState()) return;
    if (this.pendingPing) {
      // The timeout of a ping that began before the screen went off fires only while a task runs.
      await this.pendingPing;
      return;
    }
    const wasClockSetBack = timestampMs < this.lastPingTimeMs - IDLE_PING_INTERVAL_MS;
    const dueTimeMs = wasClockSetBack ? timestampMs : this.lastPingTimeMs + this.getPingIntervalMs();
    if (timestampMs < dueTimeMs - EARLY_FIX_TOLERANCE_MS) return;

    this.lastPingTimeMs = Math.max(timestampMs, dueTimeMs);
    this.pendingPing = this.sendPing({ lat, lng }).finally(() => (this.pendingPing = null));
    if (await this.pendingPing) await this.options.onPingStored();
  }

  /** Resolves to whether the server stored `position`. */
  private async sendPing(position: Coordinates): Promise<boolean> {
    const { services, dutyStore } = this.options;
    if (await services.dependencies.realtimeClient.sendPing(position)) return true;
    // The driver may have gone offline or signed out during the wait.
    return dutyStore.getState() === true && this.sendHttpPing(position);
  }

  /** Applies what the socket would have delivered. A failed ping is not retried: the next fix replaces it. */
  private async sendHttpPing(position: Coordinates): Promise<boolean> {
    const { http, currentTrip } = this.options.services;
    const requestedAtMs = getMonotonicTimeMs();
    const response = await http
      .post<PingResponse>('/drivers/me/ping', position, { timeout: HTTP_PING_TIMEOUT_MS })
      .catch(() => null);
    if (response === null) return false;

    this.options.hailService.replaceHails(response.data.hails, requestedAtMs);
    const trip = currentTrip.getTrip();
    const knownVersion = trip && isActiveStatus(trip.status) ? trip.version : null;
    if (response.data.tripVersion !== knownVersion) await currentTrip.refetch();
    return true;
  }
}
