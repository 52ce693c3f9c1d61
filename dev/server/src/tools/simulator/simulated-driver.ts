import { randomUUID } from 'node:crypto';
import type { Clock } from '@tipahiya/api';
import type { ApiClient } from '@tipahiya/api-client';
import {
  estimateMeterFareRange,
  HAIL_TIMEOUT_MS,
  MAX_FARE_RUPEES,
  SECOND_MS,
  type Mode,
  type Phrase,
  type Trip,
} from '@tipahiya/shared';
import type { Search } from '../backend.ts';
import { SAMPLE_METER_TARIFFS } from '../sample-data.ts';
import { createRoadTrack, getRoadLocation, getStartLocation } from './road.ts';

const ACCEPT_DELAY_MS = 1.5 * SECOND_MS;
const APPROACH_DURATION_MS = 18 * SECOND_MS;
const BOARDING_DURATION_MS = 6 * SECOND_MS;
const RIDE_DURATION_MS = 15 * SECOND_MS;

/** Derives each step from the trip that the server holds, so a cancellation or a restart needs no handling. */
export class SimulatedDriver {
  private isOffline = false;

  constructor(
    readonly mode: Mode,
    private readonly client: ApiClient,
    private readonly clock: Clock,
  ) {}

  async runStep(search: Search | undefined): Promise<void> {
    if (this.isOffline && !search) return;
    this.isOffline = false;

    const { trip } = await this.client.getActiveTrip();
    if (trip?.status === 'accepted') return this.approachPickup(trip);
    if (trip?.status === 'arrived') return this.waitForRider(trip);
    if (trip) return this.driveToDrop(trip);
    if (search) return this.answerSearch(search);
    await this.client.setOnline(false);
    this.isOffline = true;
  }

  private async answerSearch(search: Search): Promise<void> {
    await this.client.setOnline(true);
    const { hails } = await this.client.sendPing(getStartLocation(search.pickup));
    const hail = hails.find(({ tripId }) => tripId === search.id);
    if (hail && hail.expiresInMs <= HAIL_TIMEOUT_MS - ACCEPT_DELAY_MS) await this.client.acceptHail(hail.id);
  }

  private async approachPickup(trip: Trip): Promise<void> {
    const progress = this.getProgress(trip.acceptedAt, APPROACH_DURATION_MS);
    await this.sendMessageOnce(trip, 'on_my_way');
    await this.client.sendPing(getRoadLocation(getStartLocation(trip.pickup), trip.pickup, progress));
    if (progress === 1) await this.client.markArrived(trip.id);
  }

  private async waitForRider(trip: Trip): Promise<void> {
    const progress = this.getProgress(trip.acceptedAt, APPROACH_DURATION_MS + BOARDING_DURATION_MS);
    await this.sendMessageOnce(trip, 'waiting_outside');
    if (progress === 1) await this.client.startTrip(trip.id);
  }

  private async driveToDrop(trip: Trip): Promise<void> {
    const progress = this.getProgress(trip.startedAt, RIDE_DURATION_MS);
    await this.client.sendPing(getRoadLocation(trip.pickup, trip.drop, progress));
    if (progress < 1) return;
    const fare = await this.calculateFare(trip);
    await this.client.completeTrip(trip.id, { fare, track: createRoadTrack(trip.pickup, trip.drop) });
  }

  /** Returns the middle of the meter range that the rider saw. */
  private async calculateFare(trip: Trip): Promise<string> {
    const tariffs = await this.client.listMeterTariffs();
    const tariff = tariffs.find(({ mode }) => mode === trip.mode) ?? SAMPLE_METER_TARIFFS[trip.mode];
    const { minFare, maxFare } = estimateMeterFareRange(trip.routeDistanceKm, tariff);
    return Math.min((Number(minFare) + Number(maxFare)) / 2, MAX_FARE_RUPEES).toFixed(0);
  }

  private async sendMessageOnce(trip: Trip, phrase: Phrase): Promise<void> {
    if (trip.messages.some((message) => message.phrase === phrase)) return;
    await this.client.sendTripMessage(trip.id, { id: randomUUID(), phrase });
  }

  /** Returns the elapsed fraction of `durationMs`, at most 1. */
  private getProgress(startTimestamp: string | null, durationMs: number): number {
    if (startTimestamp === null) return 0;
    return Math.min(1, (this.clock.getCurrentTime().getTime() - Date.parse(startTimestamp)) / durationMs);
  }
}
