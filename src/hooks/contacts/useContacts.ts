import { useState } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { SERVICE_LABELS } from '@/data/labels/contacts';
import {
  useGetContactsQuery,
  type EmergencyContact,
} from '@/data/services/contacts';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { selectCurrentSite } from '@/store/selectors';
import { isSameState } from '@/utils/text';

interface Contacts {
  /** Undefined until the contacts are loaded or read from the cache. */
  contactCount: number | undefined;
  nationalContacts: EmergencyContact[];
  queryState: ListState;
  selectedState: string | undefined;
  selectState: (stateName: string) => void;
  stateContacts: EmergencyContact[];
  /** The current site's state, and every state that has a contact. */
  stateNames: string[];
}

const SERVICE_ORDER = Object.keys(SERVICE_LABELS);

export function useContacts(): Contacts {
  const { data, state } = useCachedQuery(useGetContactsQuery());
  const siteState = useAppSelector(selectCurrentSite)?.state;
  const [chosenState, selectState] = useState<string>();
  const contacts = [...(data?.results ?? [])].sort(
    (a, b) =>
      SERVICE_ORDER.indexOf(a.service) - SERVICE_ORDER.indexOf(b.service),
  );
  const stateNames = [siteState, ...contacts.map((contact) => contact.state)]
    .filter((name) => typeof name === 'string')
    .filter(
      (name, index, names) =>
        names.findIndex((other) => isSameState(name, other)) === index,
    )
    .sort((a, b) => a.localeCompare(b));
  const selectedState = chosenState ?? siteState ?? stateNames[0];
  return {
    contactCount: data?.results.length,
    nationalContacts: contacts.filter(({ scope }) => scope === 'national'),
    queryState: state,
    selectedState,
    selectState,
    stateContacts: contacts.filter(
      (contact) =>
        contact.scope === 'state' && isSameState(contact.state, selectedState),
    ),
    stateNames,
  };
}
