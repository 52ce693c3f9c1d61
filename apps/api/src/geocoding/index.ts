export { Geocoder } from './geocoder.ts';
