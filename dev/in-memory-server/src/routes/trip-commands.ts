import * as Api from '@tipahiya/shared';
import { mapTrip } from '../mappers.ts';
import { expireHails } from '../search.ts';
import type { Store, TripRecord } from '../store.ts';
import { notifyRider, updateTrip } from '../trip-updates.ts';
import type { AddRoute, RouteRequest } from './route-table.ts';

interface TripCommand extends Pick<RouteRequest, 'parseBody'> {
  store: Store;
  trip: TripRecord;
  actor: Api.Role;
}

export function createStatusError(trip: TripRecord, action: string): Api.ApiError {
  return new Api.ApiError('INVALID_TRIP_STATUS', `cannot ${action}: trip ${trip.id} is ${trip.status}`);
}

/** Does nothing when the command is a repeat. */
function changeStatus(
  { store, trip, actor }: TripCommand,
  status: Api.TripStatus,
  changes: Partial<TripRecord> = {},
): void {
  if (trip.reachedStatuses.includes(status)) return;
  if (!Api.canTransition(trip.status, status, actor)) throw createStatusError(trip, `set status ${status}`);
  updateTrip(store, trip, { ...changes, status });
}

function cancelTrip(command: TripCommand): void {
  const { store, trip, actor } = command;
  changeStatus(command, 'cancelled', { cancelledBy: actor });
  expireHails(store, 'cancelled', (hail) => hail.trip === trip);
  if (trip.cancelledBy === 'driver') notifyRider(store, trip, 'cancelled');
}

function markArrived(command: TripCommand): void {
  changeStatus(command, 'arrived');
  notifyRider(command.store, command.trip, 'arrived');
}

function startTrip(command: TripCommand): void {
  changeStatus(command, 'in_progress', { startedAt: command.store.now.toISOString() });
}

function completeTrip(command: TripCommand): void {
  const { store, trip } = command;
  const { fare, track, durationMs } = command.parseBody(Api.completeTripRequestSchema);
  if (trip.fare !== null && !Api.isSameAmount(trip.fare, fare)) {
    throw new Api.ApiError('FARE_ALREADY_SET', `trip ${trip.id} has fare ${trip.fare}, received ${fare}`);
  }
  const { distanceKm, distanceSource } = Api.calculateBilledDistance({ ...trip, track, durationMs });
  changeStatus(command, 'completed', {
    fare,
    tip: Api.calculateTip(distanceKm, trip.tipRate),
    actualDistanceKm: distanceKm,
    distanceSource,
    completedAt: store.now.toISOString(),
  });
  notifyRider(store, trip, 'completed');
}

function sendMessage({ store, trip, actor, parseBody }: TripCommand): void {
  const { id, phrase } = parseBody(Api.sendTripMessageRequestSchema);
  if (trip.messages.some((message) => message.id === id)) return;
  if (!Api.PHRASES_BY_ROLE[actor].includes(phrase)) {
    throw new Api.ApiError('INVALID_INPUT', `phrase: ${phrase} is not a phrase of the ${actor}`);
  }
  if (!Api.isAwaitingPickup(trip.status)) throw createStatusError(trip, 'send a message');
  const messages = [...trip.messages, { id, phrase, sender: actor }].slice(-Api.MAX_TRIP_MESSAGE_COUNT);
  updateTrip(store, trip, { messages });
}

const COMMAND_ROUTES = [
  ['/trips/:id/cancel', 'any', cancelTrip],
  ['/trips/:id/arrive', 'driver', markArrived],
  ['/trips/:id/start', 'driver', startTrip],
  ['/trips/:id/complete', 'driver', completeTrip],
  ['/trips/:id/messages', 'any', sendMessage],
] as const;

export function addTripCommandRoutes(addRoute: AddRoute, store: Store): void {
  for (const [path, role, runCommand] of COMMAND_ROUTES) {
    addRoute('post', path, role, ({ user, parseId, parseBody }) => {
      const trip = store.getOwnTrip(user.id, parseId());
      runCommand({ store, trip, actor: trip.riderId === user.id ? 'rider' : 'driver', parseBody });
      return mapTrip(store, trip, user.id);
    });
  }
}
