import { createStore, type StoreApi } from 'zustand';
import type { RoleSession } from '@/services/role-session';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; wasRevoked: boolean }
  | { status: 'role_required' }
  | { status: 'signed_in'; session: RoleSession };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring' }));
}
