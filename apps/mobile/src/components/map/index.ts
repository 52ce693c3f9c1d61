export * from './map-screen-layout';
export type * from './map-view-props';
