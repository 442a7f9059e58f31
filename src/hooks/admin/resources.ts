import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';

import type { AdminOverview, ResourceName } from '@/data/services/admin';

type RouteStem = 'Checkpoint' | 'Contact' | 'Schedule' | 'Site' | 'User';

interface Resource {
  countField: keyof AdminOverview & `${string}Count`;
  /** Closes the confirmation of a deletion. */
  deletionNote: string;
  formRoute: `Admin${RouteStem}`;
  /** What the resource is for, on its empty list and in the checklist. */
  hint: string;
  icon: LucideIcon;
  listRoute: `Admin${RouteStem}s`;
  needsSite?: boolean;
  noun: string;
  title: string;
}

export const RESOURCES: Record<ResourceName, Resource> = {
  checkpoints: {
    countField: 'checkpointCount',
    deletionNote: 'Past patrols and their scans are kept.',
    formRoute: 'AdminCheckpoint',
    hint: 'The places that officers scan on patrol. Each gets a QR code to print.',
    icon: QrCode,
    listRoute: 'AdminCheckpoints',
    needsSite: true,
    noun: 'checkpoint',
    title: 'Checkpoints',
  },
  contacts: {
    countField: 'contactCount',
    deletionNote: "This can't be undone.",
    formRoute: 'AdminContact',
    hint: 'The police, fire and medical numbers that everyone can dial.',
    icon: Phone,
    listRoute: 'AdminContacts',
    noun: 'contact',
    title: 'Emergency contacts',
  },
  schedules: {
    countField: 'scheduleCount',
    deletionNote: 'Its past patrols are kept.',
    formRoute: 'AdminSchedule',
    hint: 'Who walks which checkpoints, and when.',
    icon: CalendarClock,
    listRoute: 'AdminSchedules',
    needsSite: true,
    noun: 'schedule',
    title: 'Patrol schedules',
  },
  sites: {
    countField: 'siteCount',
    deletionNote: 'Its past alerts, incidents, patrols and gate log are kept.',
    formRoute: 'AdminSite',
    hint: 'The places you protect. Shifts, alerts and patrols all belong to a site.',
    icon: Building,
    listRoute: 'AdminSites',
    noun: 'site',
    title: 'Sites',
  },
  users: {
    countField: 'userCount',
    deletionNote: 'Their past alerts, reports and patrols are kept.',
    formRoute: 'AdminUser',
    hint: 'Your supervisors, officers and staff. Each gets an invitation by email.',
    icon: Users,
    listRoute: 'AdminUsers',
    noun: 'user',
    title: 'Users',
  },
};

/** In the order in which a new organisation needs them. */
export const RESOURCE_NAMES: ResourceName[] = [
  'sites',
  'users',
  'checkpoints',
  'schedules',
  'contacts',
];
