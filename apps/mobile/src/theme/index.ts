export * from './colors';
export * from './shadows';
export * from './theme-provider';
