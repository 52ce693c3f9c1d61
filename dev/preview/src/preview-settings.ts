import { z } from 'zod';

const previewSettingsSchema = z.object({
  /** Each name has its own storage. A name that starts with "driver" begins 1 km from the others. */
  phone: z.string().default('rider'),
  apiUrl: z.url().default(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000'),
  language: z.string().default(navigator.language.replace(/-.*/, '')),
  fontScale: z.coerce.number().positive().default(1),
  /** `prompt` grants the permission when asked. Opening the settings ends `denied`, `blocked` and `off`. */
  location: z.enum(['granted', 'prompt', 'denied', 'blocked', 'off']).default('granted'),
  /** `unavailable` is Expo Go; `stopped` is a battery manager that ends the service at once. */
  background: z.enum(['available', 'unavailable', 'stopped']).default('available'),
  notifications: z.enum(['granted', 'denied', 'blocked']).default('granted'),
  network: z.enum(['online', 'offline']).default('online'),
  photo: z.enum(['picked', 'cancelled', 'permission_denied']).default('picked'),
  /** With `off`, a driver stays where they are during a trip. */
  driving: z.enum(['on', 'off']).default('on'),
  toasts: z.enum(['on', 'off']).default('on'),
});

export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

export function parsePreviewSettings(query: URLSearchParams): PreviewSettings {
  return previewSettingsSchema.parse(Object.fromEntries(query));
}
