import { parseArgs } from 'node:util';
import { loadDevelopmentSettings, type DevelopmentSettings } from '@tipahiya/dev-server/development-settings';
import { findLanAddress } from './lan-address.ts';

export interface LaunchOptions {
  settings: DevelopmentSettings;
  isInMemory: boolean;
  /** Undefined when the computer is on no network. */
  lanAddress: string | undefined;
}

export function loadLaunchOptions(): LaunchOptions {
  const { values } = parseArgs({ options: { 'in-memory': { type: 'boolean', default: false } } });
  const settings = loadDevelopmentSettings();
  return { settings, isInMemory: values['in-memory'], lanAddress: settings.LAN_ADDRESS ?? findLanAddress() };
}
