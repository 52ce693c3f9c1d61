import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpUrlSchema,
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.or(z.literal('')).optional(),
});

export interface Settings {
  apiUrl: string;
  sentryDsn: string | undefined;
}

export function parseSettings(environment: Record<string, unknown>): Settings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`invalid app settings:\n${z.prettifyError(error)}`);
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN || undefined,
  };
}
