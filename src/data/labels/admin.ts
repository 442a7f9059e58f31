import { Info } from 'luxon';

import type { AuditEntry } from '../services/admin';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_SET_LABELS: Partial<Record<string, string>> = {
  '12345': 'Mon to Fri',
  '1234567': 'Every day',
  '67': 'Weekends',
};

const SUBJECT_LABELS: Partial<Record<string, string>> = {
  checkpoint: 'Checkpoint',
  emergencycontact: 'Contact',
  organisation: 'Settings',
  patrolschedule: 'Schedule',
  site: 'Site',
  user: 'User',
};

/** `weekday` is 1 for Monday. */
export function formatWeekday(
  weekday: number,
  length: 'long' | 'short' = 'short',
): string {
  return Info.weekdays(length, { locale: 'en' })[weekday - 1] ?? '';
}

/** `weekdays` is in ascending order. */
export function formatWeekdays(weekdays: number[]): string {
  return (
    WEEKDAY_SET_LABELS[weekdays.join('')] ??
    weekdays.map((weekday) => formatWeekday(weekday)).join(', ')
  );
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ');
}

/** "ABCDE-FGHJK", as the QR sheet prints it. */
export function formatQrValue(value: string): string {
  return `${value.slice(0, 5)}-${value.slice(5)}`;
}

/** "Site added by Ada Obi" */
export function describeAuditEntry(entry: AuditEntry): string {
  const subject = SUBJECT_LABELS[entry.subjectType] ?? 'Record';
  const byActor = `by ${entry.actorName || 'an import'}`;
  const method = entry.signInMethod === 'sso' ? 'single sign-on' : 'a password';
  return {
    archived: `${subject} deleted ${byActor}`,
    code_replaced: `QR code replaced ${byActor}`,
    created: `${subject} added ${byActor}`,
    deleted: `${subject} deleted ${byActor}`,
    imported: `${subject} added ${byActor}`,
    password_changed: 'Changed their password',
    password_reset: `Password reset ${byActor}`,
    signed_in: `Signed in with ${method}`,
    signed_out_by_admin: `Signed out ${byActor}`,
    updated: `${subject} changed ${byActor}`,
  }[entry.action];
}
