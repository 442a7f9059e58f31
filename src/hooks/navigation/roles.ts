import type { Role } from '@/data/services/accounts';

export interface RoleRestricted {
  /** Absent when every role has the item. */
  roles?: Role[];
}

export function isAllowedForRole(
  { roles }: RoleRestricted,
  role: Role,
): boolean {
  return roles?.includes(role) ?? true;
}
