import type { Database } from '@tipahiya/database';
import { ApiError, isSameAmount } from '@tipahiya/shared';
import { mapRowsOrThrow } from '../csv/line-errors.ts';
import type { DriverKey } from '../drivers/driver-key.ts';
import type { DriverRecord } from '../drivers/driver-lookup.repository.ts';
import { createDriverLookup } from '../drivers/driver-lookup.ts';
import {
  insertSettlements,
  listSettlementsByReference,
  lockSettlements,
  type NewSettlement,
} from './settlements.repository.ts';

export interface SettlementEntry {
  /** Set when the entry comes from a file. */
  lineNumber?: number;
  driverKey: DriverKey;
  amount: string;
  reference: string;
}

export interface SettlementOutcome extends NewSettlement {
  driver: DriverRecord;
  /** True when the settlement was already recorded, and so was not counted again. */
  isRepeat: boolean;
}

type KnownSettlement = NewSettlement & Pick<SettlementEntry, 'lineNumber'>;

function assertIsSamePayment(settlement: NewSettlement, known: KnownSettlement): void {
  const isSameDriver = known.driverId === settlement.driverId;
  if (isSameDriver && isSameAmount(known.amount, settlement.amount)) return;

  const origin = known.lineNumber === undefined ? 'already recorded' : `also on line ${known.lineNumber}`;
  const difference = isSameDriver
    ? `with amount ${known.amount}, not ${settlement.amount}`
    : 'for another driver';
  throw new ApiError(
    'INVALID_INPUT',
    `reference ${settlement.reference} is ${origin} ${difference}; each payment or correction needs its own reference`,
  );
}

export class SettlementsService {
  constructor(private readonly database: Database) {}

  /** Records all of `entries` or none. A repeat of a recorded settlement is skipped. */
  recordSettlements(entries: SettlementEntry[]): Promise<SettlementOutcome[]> {
    const driverKeys = entries.map((entry) => entry.driverKey);
    const references = entries.map((entry) => entry.reference);

    return this.database.runTransaction(async (transaction) => {
      const getDriver = await createDriverLookup(transaction, driverKeys);
      await lockSettlements(transaction);
      const recordedRows = await listSettlementsByReference(transaction, references);
      const knownByReference = new Map<string, KnownSettlement>(
        recordedRows.map((row) => [row.reference, row]),
      );

      const outcomes = mapRowsOrThrow(entries, ({ driverKey, ...entry }) => {
        const driver = getDriver(driverKey);
        const settlement = { ...entry, driverId: driver.userId };
        const known = knownByReference.get(entry.reference);
        if (known) assertIsSamePayment(settlement, known);
        else knownByReference.set(entry.reference, settlement);
        return { ...settlement, driver, isRepeat: known !== undefined };
      });
      await insertSettlements(
        transaction,
        outcomes.filter((outcome) => !outcome.isRepeat),
      );
      return outcomes;
    });
  }
}
