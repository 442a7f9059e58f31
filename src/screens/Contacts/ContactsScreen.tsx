import Info from 'lucide-react-native/icons/info';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Banner } from '@/components/molecules/Banner';
import { EmptyState } from '@/components/molecules/EmptyState';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { ContactGroup } from '@/components/organisms/contacts/ContactGroup';
import { SelectField } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

const MAX_UNSEARCHED_STATE_COUNT = 8;

export function ContactsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useUser();
  const {
    contactCount,
    nationalContacts,
    queryState,
    selectedState,
    selectState,
    stateContacts,
    stateNames,
  } = useContacts();

  function renderContent(): ReactElement {
    if (contactCount === undefined) {
      return <QueryFallback state={queryState} />;
    }
    if (contactCount === 0) {
      return (
        <EmptyState
          action={
            role === 'admin'
              ? {
                  label: 'Add contact',
                  onPress: () => navigation.navigate('AdminContact', {}),
                }
              : undefined
          }
          hint={
            role === 'admin'
              ? 'Add the police, fire and medical numbers that everyone can dial.'
              : 'Ask your admin to add them. Press SOS if you need help now.'
          }
          icon={PhoneOff}
          title="No emergency numbers yet"
        />
      );
    }
    return (
      <>
        {nationalContacts.length > 0 && (
          <>
            <SectionLabel label="National" />
            <ContactGroup contacts={nationalContacts} />
          </>
        )}
        {selectedState !== undefined && (
          <>
            <SectionLabel label="Local" />
            <SelectField
              isSearchable={stateNames.length > MAX_UNSEARCHED_STATE_COUNT}
              label="State"
              onChange={selectState}
              options={stateNames.map((name) => ({ label: name, value: name }))}
              value={selectedState}
              valueText={selectedState}
            />
            {stateContacts.length > 0 ? (
              <ContactGroup contacts={stateContacts} />
            ) : (
              <Banner
                icon={Info}
                message={
                  nationalContacts.length > 0
                    ? 'Use a national number.'
                    : 'Choose another state.'
                }
                title={`No numbers for ${selectedState}`}
                tone="neutral"
              />
            )}
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      isRefreshing={queryState.isRefreshing}
      onRefresh={queryState.onRefresh}
      title="Emergency contacts"
    >
      {queryState.staleSince !== undefined && (
        <StaleBanner
          isOffline={queryState.isOffline}
          updatedAt={queryState.staleSince}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
