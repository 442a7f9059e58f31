import type { Option } from '@/components/molecules/option';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Role } from '@/data/services/accounts';

const ROLE_DESCRIPTIONS: [Role, string][] = [
  ['staff', 'Raises alerts and reports incidents'],
  ['officer', 'Also responds, patrols and runs the gate'],
  ['supervisor', 'Also escalates, resolves and starts musters'],
  ['admin', 'Manages users, sites and schedules'],
];

export const ROLE_OPTIONS: Option<Role>[] = ROLE_DESCRIPTIONS.map(
  ([value, description]) => ({ description, label: ROLE_LABELS[value], value }),
);
