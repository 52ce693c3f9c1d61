import type { Database } from '@tipahiya/database';
import { MAX_FARE_RUPEES, MIN_FARE_RUPEES, type Mode } from '@tipahiya/shared';
import type { Command } from 'commander';
import { formatIndianTime } from '../../common/indian-date.ts';
import { MeterTariffsService } from '../../meter-tariffs/meter-tariffs.service.ts';
import { TipRatesService } from '../../tip-rates/tip-rates.service.ts';
import { createDecimalParser, createModeArgument } from '../arguments.ts';
import { formatRupees, printTable } from '../output.ts';
import { createAction } from '../run-with-database.ts';

// The ranges are those of the check constraints on tip_rates and meter_tariffs.
const parseTipRate = createDecimalParser(0, 100);
const parseMinimumFare = createDecimalParser(MIN_FARE_RUPEES, MAX_FARE_RUPEES);
const parseMinimumFareDistance = createDecimalParser(0, 50);
const parseMeterRate = createDecimalParser(1, 500);

interface MeterTariffOptions {
  minimumFare: string;
  minimumKm: string;
  ratePerKm: string;
}

async function printTipRates(database: Database): Promise<void> {
  printTable(await new TipRatesService(database).listTipRates(), {
    Mode: (rate) => rate.mode,
    'Tip per km': (rate) => formatRupees(rate.ratePerKm),
    'Updated (IST)': (rate) => formatIndianTime(rate.updatedAt),
  });
}

async function setTipRate(database: Database, mode: Mode, ratePerKm: string): Promise<void> {
  await new TipRatesService(database).setTipRate(mode, ratePerKm);
  await printTipRates(database);
}

async function printMeterTariffs(database: Database): Promise<void> {
  printTable(
    await new MeterTariffsService(database).listMeterTariffs(),
    {
      Mode: (tariff) => tariff.mode,
      'Minimum fare': (tariff) => formatRupees(tariff.minimumFare),
      Covers: (tariff) => `${tariff.minimumFareDistanceKm} km`,
      'Then per km': (tariff) => formatRupees(tariff.ratePerKm),
      'Updated (IST)': (tariff) => formatIndianTime(tariff.updatedAt),
    },
    'No meter tariff is set, so the app shows no meter fare.',
  );
}

async function setMeterTariff(
  database: Database,
  mode: Mode,
  { minimumKm, ...fares }: MeterTariffOptions,
): Promise<void> {
  await new MeterTariffsService(database).setMeterTariff({
    mode,
    ...fares,
    minimumFareDistanceKm: Number(minimumKm),
  });
  await printMeterTariffs(database);
}

async function removeMeterTariff(database: Database, mode: Mode): Promise<void> {
  await new MeterTariffsService(database).removeMeterTariff(mode);
  await printMeterTariffs(database);
}

export function registerPricingCommands(program: Command): void {
  program
    .command('list-tip-rates')
    .description('list the tip rate of each mode')
    .action(createAction(printTipRates));
  program
    .command('set-tip-rate')
    .description("set a mode's tip rate for new searches")
    .addArgument(createModeArgument())
    .argument('<rate>', 'rupees per km', parseTipRate)
    .action(createAction(setTipRate));
  program
    .command('list-meter-tariffs')
    .description('list the government meter tariffs')
    .action(createAction(printMeterTariffs));
  program
    .command('set-meter-tariff')
    .description("set the daytime tariff for a mode's fare guide")
    .addArgument(createModeArgument())
    .requiredOption('--minimum-fare <rupees>', 'minimum fare', parseMinimumFare)
    .requiredOption('--minimum-km <km>', 'distance that the minimum fare covers', parseMinimumFareDistance)
    .requiredOption('--rate-per-km <rupees>', 'fare for each further km', parseMeterRate)
    .action(createAction(setMeterTariff));
  program
    .command('remove-meter-tariff')
    .description("stop showing a mode's fare guide")
    .addArgument(createModeArgument())
    .action(createAction(removeMeterTariff));
}
