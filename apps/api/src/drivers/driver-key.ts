import { ApiError, parsePhone, parseVehicleNo } from '@tipahiya/shared';

/** What the operator identifies a driver by. It has at least one field, and a driver must match all that it has. */
export interface DriverKey {
  phone?: string;
  vehicleNo?: string;
}

export function parseDriverKey(input: string): DriverKey {
  const vehicleNo = parseVehicleNo(input);
  if (vehicleNo.success) return { vehicleNo: vehicleNo.value };
  const phone = parsePhone(input);
  if (phone.success) return { phone: phone.value };
  throw new ApiError('INVALID_INPUT', `"${input}" is neither an Indian mobile number nor a vehicle number`);
}

export function describeDriverKey({ phone, vehicleNo }: DriverKey): string {
  return [phone && `phone ${phone}`, vehicleNo && `vehicle number ${vehicleNo}`]
    .filter(Boolean)
    .join(' and ');
}
