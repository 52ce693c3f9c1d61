import type { UserRow } from '@tipahiya/database';
import type { User } from '@tipahiya/shared';

export function mapUser(row: UserRow): User {
  return {
    id: row.id,
    role: row.role,
    phone: row.phone ?? '',
    name: row.name,
    createdAt: row.createdAt.toISOString(),
  };
}
