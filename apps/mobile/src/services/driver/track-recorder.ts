import { gpsFixSchema, MINUTE_MS, SECOND_MS, TRIP_PING_INTERVAL_MS, type GpsFix } from '@tipahiya/shared';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import { createSerialRunner, type SerialRunner } from '@/services/serial-runner';

// Later releases must read this one's chunks. A new shape needs a new version and a migration in `restoreChunk`.
const FORMAT_VERSION = 1;
const CHUNK_FIX_COUNT = 24;
// iOS reports a fix a second, and in the foreground the watcher and the task report the same fix.
const MIN_FIX_INTERVAL_MS = TRIP_PING_INTERVAL_MS - SECOND_MS;
// Longer than the age of a cached fix.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const chunkSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  tripId: z.string(),
  clockOffsetMs: z.number(),
  fixes: z.array(gpsFixSchema),
});

export interface Track {
  tripId: string | null;
  fixes: GpsFix[];
}

const EMPTY_TRACK: Track = { tripId: null, fixes: [] };

export function selectTripFixes(track: Track, tripId: string): GpsFix[] {
  return track.tripId === tripId ? track.fixes : EMPTY_TRACK.fixes;
}

function getChunkKey(chunkIndex: number): string {
  return `track.${chunkIndex}`;
}

/** Holds the track of one trip. It is stored in numbered chunks, so that a fix rewrites only the last chunk. */
export class TrackRecorder {
  readonly store = createStore<Track>(() => EMPTY_TRACK);
  private readonly runSerially: SerialRunner;
  private chunkCount = 0;
  private openChunkFixes: GpsFix[] = [];
  /** How far the phone's clock has been set back during this trip. */
  private clockOffsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.runSerially = createSerialRunner(reportError);
  }

  async loadTrack(): Promise<void> {
    let json = await this.storage.getItem(getChunkKey(0));
    while (json !== null) {
      this.restoreChunk(json);
      this.chunkCount += 1;
      json = await this.storage.getItem(getChunkKey(this.chunkCount));
    }
  }

  /** Replaces the track of any other trip. Resolves when the fix is on disk. */
  async recordFix(tripId: string, receivedFix: GpsFix): Promise<void> {
    if (this.store.getState().tripId !== tripId) this.clearTrack();
    const { fixes } = this.store.getState();
    const lastFix = fixes.at(-1);
    if (lastFix) this.updateClockOffset(receivedFix, lastFix);
    const fix = { ...receivedFix, timestampMs: receivedFix.timestampMs + this.clockOffsetMs };
    if (lastFix && Math.abs(fix.timestampMs - lastFix.timestampMs) < MIN_FIX_INTERVAL_MS) return;
    this.store.setState({ tripId, fixes: [...fixes, fix] });

    if (this.openChunkFixes.length === 0) this.chunkCount += 1;
    const chunk = {
      formatVersion: FORMAT_VERSION,
      tripId,
      clockOffsetMs: this.clockOffsetMs,
      fixes: [...this.openChunkFixes, fix],
    };
    const chunkKey = getChunkKey(this.chunkCount - 1);
    this.openChunkFixes = chunk.fixes.length < CHUNK_FIX_COUNT ? chunk.fixes : [];
    await this.runSerially(() => this.storage.setItem(chunkKey, JSON.stringify(chunk)));
  }

  /** Deletes the last chunk first, so that `loadTrack` finds whatever an interrupted deletion leaves. */
  clearTrack(): void {
    while (this.chunkCount > 0) {
      this.chunkCount -= 1;
      const chunkKey = getChunkKey(this.chunkCount);
      void this.runSerially(() => this.storage.removeItem(chunkKey));
    }
    this.openChunkFixes = [];
    this.clockOffsetMs = 0;
    this.store.setState(EMPTY_TRACK, true);
  }

  /**
   * The distance calculation sorts by time, so a clock that is set back would reorder the trip and inflate its tip.
   * A fix that is merely delivered late is old by the current clock too.
   */
  private updateClockOffset(receivedFix: GpsFix, lastFix: GpsFix): void {
    const lagMs = lastFix.timestampMs - (receivedFix.timestampMs + this.clockOffsetMs);
    const isCurrentFix = Math.abs(Date.now() - receivedFix.timestampMs) < CLOCK_TOLERANCE_MS;
    if (isCurrentFix && lagMs > CLOCK_TOLERANCE_MS) this.clockOffsetMs += lagMs + TRIP_PING_INTERVAL_MS;
  }

  /** An unreadable chunk becomes a gap in the track, which the distance calculation bridges. */
  private restoreChunk(json: string): void {
    try {
      const { tripId, clockOffsetMs, fixes } = chunkSchema.parse(JSON.parse(json));
      this.clockOffsetMs = clockOffsetMs;
      this.store.setState((track) => ({ tripId, fixes: [...selectTripFixes(track, tripId), ...fixes] }));
    } catch (error) {
      this.reportError(error);
    }
  }
}
