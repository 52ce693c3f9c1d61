import { MODES, type MeterTariff, type Mode, type SaveDriverProfileRequest } from '@tipahiya/shared';
import { TEST_LOGINS } from '../test-logins.ts';

export interface SampleDriver {
  phone: string;
  portraitIndex: number;
  profile: SaveDriverProfileRequest;
}

export const SAMPLE_SETTINGS = {
  SUPPORT_PHONE: '000 0000 0000',
  PAYMENT_INSTRUCTIONS: 'Sample text, do not pay. The operator’s UPI ID or office address goes here.',
};

/** The auto tariff is Bengaluru's of August 2025. The other two are examples. */
export const SAMPLE_METER_TARIFFS: Record<Mode, Omit<MeterTariff, 'mode' | 'updatedAt'>> = {
  auto: { minimumFare: '36.00', minimumFareDistanceKm: 2, ratePerKm: '18.00' },
  taxi: { minimumFare: '100.00', minimumFareDistanceKm: 4, ratePerKm: '24.00' },
  ac_cab: { minimumFare: '115.00', minimumFareDistanceKm: 4, ratePerKm: '28.00' },
};

function buildSampleDriver(index: number, phone: string, name: string, mode: Mode): SampleDriver {
  const serialNo = 1234 + 1107 * index;
  const documents = {
    vehicleNo: `KA01AB${serialNo}`,
    licenceNo: `SAMPLE${serialNo}`,
    badgeNo: `B${serialNo}`,
  };
  return { phone, portraitIndex: index, profile: { name, mode, ...documents } };
}

export const TEST_RIDER_PHONE = `+91${TEST_LOGINS.rider.phone}`;
export const TEST_DRIVER = buildSampleDriver(
  0,
  `+91${TEST_LOGINS.driver.phone}`,
  TEST_LOGINS.driver.name,
  'auto',
);
export const TEST_LOGIN_PHONES = [TEST_RIDER_PHONE, TEST_DRIVER.phone];

/** Two for each mode. */
export const SIMULATED_DRIVERS = [...MODES, ...MODES].map((mode, index) =>
  buildSampleDriver(index + 1, `+91900000090${index + 1}`, `Simulated Driver ${index + 1}`, mode),
);
