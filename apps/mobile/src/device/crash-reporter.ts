import type { User } from '@tipahiya/shared';

export interface CrashReporter {
  setUser: (user: Pick<User, 'id' | 'role'> | null) => void;
  reportError: (error: unknown) => void;
}
