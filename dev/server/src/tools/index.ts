// This directory imports only types from @tipahiya/api, so that the in-memory server can use it.
export type { DevelopmentBackend } from './backend.ts';
export { DevelopmentTools } from './development-tools.ts';
export { SAMPLE_SETTINGS } from './sample-data.ts';
export { drawPortrait } from './portrait.ts';
export { createSignInCode, seedMeterTariffs } from './seeding.ts';
export { createRoadTrack } from './simulator/road.ts';
