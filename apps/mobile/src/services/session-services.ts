import type { User } from '@tipahiya/shared';
import type { KeyValueStorage } from '@/device/storage';
import type { CoreServices } from './core-services';
import type { CurrentTripService } from './current-trip-service';

/** What both roles can use while a user is signed in. */
export interface SessionServices extends CoreServices {
  /** The user at the start of the session. The user query has the current name. */
  initialUser: User;
  /** This user's keys, which are deleted at sign-out. */
  userStorage: KeyValueStorage;
  currentTrip: CurrentTripService;
}

/** After `app_stopped` the session goes on, so scheduled notifications and system services must stay. */
export type StopReason = 'session_ended' | 'app_stopped';

export interface RoleServices {
  /** Ends every timer and subscription. */
  stop: (reason: StopReason) => void;
}
