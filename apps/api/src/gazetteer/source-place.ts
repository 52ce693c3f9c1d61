import type { PlaceKind } from '@tipahiya/database';
import type { Coordinates } from '@tipahiya/shared';

/** A place as a reader finds it, not yet validated. A coordinate that is missing or unreadable is NaN. */
export interface SourcePlace extends Coordinates {
  name: string;
  kind: PlaceKind;
  /** Other names: translations, old names, station codes. */
  aliases?: string[];
  /** Replaces the default of the kind. */
  importance?: number;
  district?: string;
  pinCode?: string;
}

/** A record of a file. `position` tells the operator where it is: "line 12", "way 4711". */
export type SourceRecord = { position: string } & ({ place: SourcePlace } | { skipReason: string });
