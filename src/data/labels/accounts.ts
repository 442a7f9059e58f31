import type { Role } from '../services/accounts';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  officer: 'Security officer',
  staff: 'Staff',
  supervisor: 'Supervisor',
};
