export * from './billed-distance.ts';
export * from './limit-track-length.ts';
export { calculateTrackDistanceKm } from './track-distance.ts';
