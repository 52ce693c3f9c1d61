import { formatVehicleNo } from './number-plate';

it.each([
  ['KA01AB1234', 'KA 01 AB 1234'],
  ['DL1RTA123', 'DL 1 RTA 123'],
  ['22BH1234AA', '22 BH 1234 AA'],
  ['KA011234', 'KA 01 1234'],
])('groups %s as %s', (vehicleNo, expectedText) => {
  expect(formatVehicleNo(vehicleNo)).toBe(expectedText);
});
