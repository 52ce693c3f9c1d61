/** `denied` includes "not asked yet". After `blocked` the system shows no prompt: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
