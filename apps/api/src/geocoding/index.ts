export { loadBundledGazetteer } from '../gazetteer/bundled/load-bundled-gazetteer.ts';
export { importGazetteerFile } from '../gazetteer/import-gazetteer-file.ts';
export { GazetteerGeocoder } from './gazetteer-geocoder.ts';
export { Geocoder } from './geocoder.ts';
