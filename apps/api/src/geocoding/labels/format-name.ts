import type { PlaceKind } from '@tipahiya/database';

const KIND_SUFFIXES: Partial<Record<PlaceKind, string>> = {
  railway_station: 'Railway Station',
  metro_station: 'Metro Station',
  bus_station: 'Bus Station',
};

export function isStationName(name: string): boolean {
  return /\b(station|metro|bus|terminus|terminal|depot)\b/i.test(name);
}

/** Adds the kind to a station that has only the name of its locality. */
export function formatName({ name, kind }: { name: string; kind: PlaceKind }): string {
  const suffix = KIND_SUFFIXES[kind];
  return suffix === undefined || isStationName(name) ? name : `${name} ${suffix}`;
}
