import { ApiError, type User } from '@tipahiya/shared';
import { clearUserStorage } from '@/lib/user-storage';
import { createSessionStore } from '@/stores/session-store';
import type { CoreServices } from './core-services';
import { startRoleSession, type RoleSession } from './role-session';
import type { StopReason } from './session-services';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './stored-session';

/** Owns the session token, and starts and stops the services that need one. */
export class SessionManager {
  readonly store = createSessionStore();
  private token: string | null = null;
  private isSigningOut = false;
  private lastTransition = Promise.resolve();

  constructor(private readonly core: CoreServices) {}

  getToken(): string | null {
    return this.token;
  }

  getRoleSession(): RoleSession | null {
    const state = this.store.getState();
    return state.status === 'signed_in' ? state.session : null;
  }

  /** Sends no request, so it also works with no network. */
  restoreSession(): Promise<void> {
    const { secureStorage, crashReporter } = this.core.dependencies;
    return this.enqueueTransition(async () => {
      try {
        const storedSession = await readStoredSession(secureStorage);
        if (storedSession) {
          await this.activateSession(storedSession);
          return;
        }
      } catch (error) {
        crashReporter.reportError(error);
      }
      this.token = null;
      this.store.setState({ status: 'signed_out', wasRevoked: false }, true);
    });
  }

  beginSession(session: StoredSession): Promise<void> {
    const { secureStorage, storage } = this.core.dependencies;
    return this.enqueueTransition(async () => {
      await clearUserStorage(storage, session.user.id);
      await writeStoredSession(secureStorage, session);
      await this.activateSession(session);
    });
  }

  /** Continues the session of a new user, who has now chosen `user.role`. */
  async completeRegistration(user: User): Promise<void> {
    if (this.token !== null) await this.beginSession({ token: this.token, user });
  }

  /** Ends the session at the user's request. If `revokeOnServer` fails, the session goes on. */
  async signOut(revokeOnServer: () => Promise<unknown>): Promise<void> {
    // The server allows this during a trip that it has timed out, whose Complete would then be lost.
    if (this.hasUnfinishedDriverTrip()) {
      throw new ApiError('ACTIVE_TRIP_EXISTS', 'cannot end the session: the driver has an unfinished trip');
    }
    // The socket can report the revocation before the reply arrives.
    this.isSigningOut = true;
    try {
      await revokeOnServer();
      await this.endSession();
    } finally {
      this.isSigningOut = false;
    }
  }

  /** Ends the session on this phone, after the server has ended it. */
  endSession(): Promise<void> {
    const { secureStorage, storage, backgroundLocation, crashReporter } = this.core.dependencies;
    const wasRevoked = !this.isSigningOut;
    return this.enqueueTransition(async () => {
      if (this.token === null) return;
      // The track and the unsent commands of a trip exist only here, so they wait for the driver's next sign-in.
      const shouldKeepUserStorage = wasRevoked && this.hasUnfinishedDriverTrip();

      this.deactivateSession('session_ended');
      this.store.setState({ status: 'signed_out', wasRevoked }, true);
      crashReporter.setUser(null);
      await deleteStoredSession(secureStorage);
      if (!shouldKeepUserStorage) await clearUserStorage(storage);
      await backgroundLocation.stop();
    });
  }

  stop(): Promise<void> {
    return this.enqueueTransition(() => this.deactivateSession('app_stopped'));
  }

  /** Runs transitions one at a time, because a 401 can arrive while a session is still starting. */
  private enqueueTransition(runTransition: () => Promise<void> | void): Promise<void> {
    this.lastTransition = this.lastTransition.then(runTransition, runTransition);
    return this.lastTransition;
  }

  private async activateSession({ token, user }: StoredSession): Promise<void> {
    this.deactivateSession('session_ended');
    this.token = token;
    this.core.dependencies.crashReporter.setUser({ id: user.id, role: user.role });
    if (user.role === null) {
      this.store.setState({ status: 'role_required' }, true);
      return;
    }
    const session = await startRoleSession(this.core, { token, user }, () => void this.endSession());
    this.store.setState({ status: 'signed_in', session }, true);
  }

  private deactivateSession(reason: StopReason): void {
    this.getRoleSession()?.stop(reason);
    this.token = null;
    this.core.queryClient.clear();
  }

  private hasUnfinishedDriverTrip(): boolean {
    const session = this.getRoleSession();
    return session?.role === 'driver' && session.roleServices.driverTrip.hasUnfinishedTrip();
  }
}
