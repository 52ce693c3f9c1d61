import { isActiveStatus, SECOND_MS, type Hail, type HailExpiryReason, type Trip } from '@tipahiya/shared';
import { createStore } from 'zustand';
import { getMonotonicTimeMs } from '@/lib/monotonic-clock';
import { hasErrorCode } from '@/lib/request-errors';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import { observeQuery } from '@/services/observe-query';
import type { SessionServices } from '@/services/session-services';

const QUERY_KEY = ['hails'];
const NOTICE_DURATION_MS = 6 * SECOND_MS;

export interface PendingHail extends Hail {
  /** The monotonic time from which `expiresInMs` counts. */
  receivedAtMs: number;
}

/** Why a card has just gone. */
export type HailNotice = 'taken' | 'cancelled' | 'expired';

interface HailState {
  /** The query's data, oldest first. */
  hails: PendingHail[];
  notice: HailNotice | null;
}

const NOTICE_BY_EXPIRY_REASON: Partial<Record<HailExpiryReason, HailNotice>> = {
  taken: 'taken',
  cancelled: 'cancelled',
};

function getRemainingMs(hail: PendingHail): number {
  return hail.receivedAtMs + hail.expiresInMs - getMonotonicTimeMs();
}

/** Keeps the query for the driver's pending hails, from events, fetches and the replies to HTTP pings. */
export class HailService {
  readonly store = createStore<HailState>(() => ({ hails: [], notice: null }));
  /** A reply that was in flight when one of these ended must not bring its card back. */
  private readonly endedHailIds = new Set<string>();
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private noticeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: SessionServices) {}

  start(): Unsubscribe {
    const { queryClient, dependencies, currentTrip } = this.services;
    return combineUnsubscribes(
      observeQuery(
        queryClient,
        { queryKey: QUERY_KEY, queryFn: ({ signal }) => this.fetchHails(signal) },
        () => this.publishHails(),
      ),
      dependencies.realtimeClient.on('hail', (hail) =>
        this.setHails(this.mergeHails(this.getHails(), [hail])),
      ),
      dependencies.realtimeClient.on('hail_expired', ({ hailId, reason }) =>
        this.endHail(hailId, NOTICE_BY_EXPIRY_REASON[reason]),
      ),
      // The server sends no `hail_expired` for the accepted hail, and the reply to Accept can be lost.
      currentTrip.subscribe((trip) => {
        if (trip && isActiveStatus(trip.status)) this.getHails().forEach((hail) => this.endHail(hail.id));
      }),
      () => clearTimeout(this.expiryTimer),
      () => clearTimeout(this.noticeTimer),
    );
  }

  /** Applies the server's whole list, which was requested at the monotonic time `requestedAtMs`. */
  replaceHails(serverHails: Hail[], requestedAtMs: number): void {
    this.setHails(this.reconcileHails(serverHails, requestedAtMs));
  }

  removeExpiredHails(): void {
    if (this.getHails().length > 0) this.setHails(this.getHails().filter((hail) => getRemainingMs(hail) > 0));
  }

  /** Resolves also when the hail has ended, which `notice` reports. It is never retried. */
  async acceptHail(hailId: string): Promise<void> {
    const { http, currentTrip, dependencies } = this.services;
    try {
      currentTrip.applyNewTrip((await http.post<Trip>(`/hails/${hailId}/accept`)).data);
      dependencies.haptics.play('success');
    } catch (error) {
      dependencies.haptics.play('error');
      // The trip is this driver's if only the reply was lost.
      void currentTrip.refetch();
      if (hasErrorCode(error, 'TRIP_ALREADY_ASSIGNED')) this.showNotice('taken');
      else if (hasErrorCode(error, 'HAIL_EXPIRED', 'NOT_FOUND')) this.showNotice('expired');
      else throw error;
      this.endHail(hailId);
    }
  }

  /** The card goes at once. If the request is lost, the hail times out on the server. */
  ignoreHail(hailId: string): void {
    this.endHail(hailId);
    this.services.http.post(`/hails/${hailId}/ignore`).catch(() => undefined);
  }

  private getHails(): PendingHail[] {
    return this.services.queryClient.getQueryData<PendingHail[]>(QUERY_KEY) ?? [];
  }

  private setHails(hails: PendingHail[]): void {
    this.services.queryClient.setQueryData(QUERY_KEY, hails);
  }

  private async fetchHails(signal: AbortSignal): Promise<PendingHail[]> {
    const requestedAtMs = getMonotonicTimeMs();
    const { data: serverHails } = await this.services.http.get<Hail[]>('/hails', { signal });
    return this.reconcileHails(serverHails, requestedAtMs);
  }

  /** Keeps a hail whose event overtook the reply that holds `serverHails`. */
  private reconcileHails(serverHails: Hail[], requestedAtMs: number): PendingHail[] {
    const keptHails = this.getHails().filter(
      (hail) => hail.receivedAtMs > requestedAtMs || serverHails.some(({ id }) => id === hail.id),
    );
    return this.mergeHails(keptHails, serverHails);
  }

  /** A trip has one card, which keeps its index in the list. */
  private mergeHails(knownHails: PendingHail[], receivedHails: Hail[]): PendingHail[] {
    const hailsByTripId = new Map(knownHails.map((hail) => [hail.tripId, hail]));
    for (const hail of receivedHails.filter(({ id }) => !this.endedHailIds.has(id))) {
      hailsByTripId.set(hail.tripId, { ...hail, receivedAtMs: getMonotonicTimeMs() });
    }
    return [...hailsByTripId.values()];
  }

  private endHail(hailId: string, notice?: HailNotice): void {
    const hails = this.getHails();
    this.endedHailIds.add(hailId);
    if (notice && hails.some(({ id }) => id === hailId)) this.showNotice(notice);
    this.setHails(hails.filter(({ id }) => id !== hailId));
  }

  private showNotice(notice: HailNotice): void {
    clearTimeout(this.noticeTimer);
    this.store.setState({ notice });
    this.noticeTimer = setTimeout(() => this.store.setState({ notice: null }), NOTICE_DURATION_MS);
  }

  private publishHails(): void {
    const hails = this.getHails();
    this.store.setState({ hails });
    clearTimeout(this.expiryTimer);
    if (hails.length === 0) return;
    this.expiryTimer = setTimeout(() => this.removeExpiredHails(), Math.min(...hails.map(getRemainingMs)));
  }
}
