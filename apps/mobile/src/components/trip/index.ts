export * from './cancel-trip-button';
export * from './completed-trip-list';
export * from './emergency-button';
export * from './payment-breakdown';
export * from './quick-messages';
export * from './trip-card';
export * from './trip-route';
