import type { EmergencyContact } from '@/data/services/contacts';
import type { Site } from '@/data/services/sites';
import { isSameState } from '@/utils/text';

import type { RootState } from './reducer';
import { selectActiveAlerts } from './slices/liveAlerts';
import { selectMarkedSafeIds, selectRaisedAlerts } from './slices/raisedAlerts';
import { selectCachedResponse } from './slices/responseCache';
import { selectUser } from './slices/session';

const NO_RESULTS: never[] = [];

function selectCachedResults<Item>(
  state: RootState,
  endpointName: string,
): Item[] {
  const response = selectCachedResponse<{ results: Item[] }>(state, {
    endpointName,
  });
  return response?.data.results ?? NO_RESULTS;
}

export function selectSites(state: RootState): Site[] {
  return selectCachedResults(state, 'getSites');
}

export function selectCurrentSite(state: RootState): Site | undefined {
  const siteId = selectUser(state)?.currentSiteId;
  return selectSites(state).find(({ id }) => id === siteId);
}

function selectContacts(state: RootState): EmergencyContact[] {
  return selectCachedResults(state, 'getContacts');
}

/** The number to offer someone in danger: all services first, then police. */
export function selectEmergencyNumber(
  state: RootState,
): EmergencyContact | undefined {
  const siteState = selectCurrentSite(state)?.state;
  const contacts = selectContacts(state);
  const localContacts = [
    ...contacts.filter((contact) => contact.scope === 'national'),
    ...contacts.filter((contact) => isSameState(contact.state, siteState)),
  ];
  return (
    localContacts.find(({ service }) => service === 'all') ??
    localContacts.find(({ service }) => service === 'police')
  );
}

/** The user's own panic that is unsent or under way, and not marked safe. */
export function selectActivePanicId(state: RootState): string | undefined {
  const userId = selectUser(state)?.id;
  const markedSafeIds = selectMarkedSafeIds(state);
  return [
    ...selectRaisedAlerts(state).filter(({ isSent }) => !isSent),
    ...selectActiveAlerts(state).filter(
      ({ raisedBy, status }) => raisedBy === userId && status !== 'safe',
    ),
  ].find(({ id, type }) => type === 'panic' && !markedSafeIds.includes(id))?.id;
}
