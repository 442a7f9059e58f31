import { formatClockTime, formatDate, type Instant } from '@/utils/time';

import { isInsideSite, type Movement } from '../gateMovements';
import type { GateDirection } from '../services/gate';

export const DIRECTION_LABELS: Record<GateDirection, string> = {
  entry: 'Entry',
  exit: 'Exit',
};

export const UNSENT_LABELS = {
  failed: 'Not accepted',
  pending: 'Not sent yet',
};

/** "Entered Head Office today at 09:41" or "Left Head Office on Thu 7 Jan at 17:02". */
export function describeMovement(
  { at, direction, siteName }: Movement,
  now: Instant,
): string {
  const date = formatDate(at, now);
  const day = date === formatDate(now, now) ? 'today' : `on ${date}`;
  const verb = direction === 'entry' ? 'Entered' : 'Left';
  return `${verb} ${siteName} ${day} at ${formatClockTime(at)}`;
}

export interface SequenceWarning {
  message: string;
  title: string;
}

/** `lastMovement` is null when the vehicle is known not to be inside, and undefined when nothing is known. */
export function getSequenceWarning(
  { direction, siteId }: { direction: GateDirection; siteId?: string },
  lastMovement: Movement | null | undefined,
  now: Instant,
): SequenceWarning | null {
  const isOutOfSequence =
    direction === 'entry'
      ? lastMovement?.direction === 'entry'
      : lastMovement !== undefined && !isInsideSite(lastMovement, siteId);
  if (!isOutOfSequence) {
    return null;
  }
  const detail = lastMovement ? `${describeMovement(lastMovement, now)}. ` : '';
  return {
    message: `${detail}You can still save this ${direction}.`,
    title: direction === 'entry' ? 'Already inside' : 'No entry recorded here',
  };
}
