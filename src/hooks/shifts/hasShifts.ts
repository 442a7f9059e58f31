import type { Role } from '@/data/services/accounts';

export function hasShifts(role: Role): boolean {
  return role === 'officer' || role === 'supervisor';
}
