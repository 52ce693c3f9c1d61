import { z } from 'zod';

/** Answers with status 204 once a development server has seeded its data. */
export const READINESS_PATH = '/dev/ready';

/** Every IPv4 interface, so that a phone on the same network can connect. */
export const DEVELOPMENT_HOST = '0.0.0.0';

const portSchema = z.coerce.number('expected a port number').int().min(1).max(65_535);

const settingsSchema = z.object({
  PORT: portSchema.default(3000),
  EXPO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
  LAN_ADDRESS: z.ipv4().optional(),
  SIMULATED_DRIVERS: z.stringbool('expected on or off').default(true),
});

export type DevelopmentSettings = z.infer<typeof settingsSchema>;

/** Reads the environment. For an invalid setting, prints its name and exits with status 1. */
export function loadDevelopmentSettings(): DevelopmentSettings {
  const environment = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues)
    console.error(`setting ${path.join('.')} is invalid: ${message}`);
  process.exit(1);
}
