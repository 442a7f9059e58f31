import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { Screen } from '@/components/templates/Screen';
import { RESOURCES } from '@/hooks/admin/resources';
import type { ResourceEditor } from '@/hooks/admin/useResourceForm';
import { useFormNotice } from '@/hooks/forms/useFormNotice';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { DeleteButton } from './DeleteButton';

interface ResourceFormScreenProps {
  children: ReactNode;
  editor: ResourceEditor;
}

export function ResourceFormScreen({
  children,
  editor,
}: ResourceFormScreenProps): ReactElement {
  const { closeForm, errorMessage, id, recordName, resource, state } = editor;
  const { isOffline = false, staleSince } = state;
  const { noun } = RESOURCES[resource];
  const navigation = useAppNavigation();
  const notice = useFormNotice({ errorMessage, isOffline });
  const title = `${id ? 'Edit' : 'New'} ${noun}`;

  if (id && recordName === undefined) {
    return (
      <Screen title={title}>
        {state.isForbidden ? (
          <EmptyState
            action={{ label: 'Go back', onPress: closeForm }}
            hint="Another admin may have deleted it."
            icon={SearchX}
            title={`This ${noun} isn't available`}
            tone="neutral"
          />
        ) : (
          <QueryFallback state={state} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      actions={
        <Button
          isDisabled={isOffline}
          isLoading={editor.isSubmitting}
          label={`Save ${noun}`}
          onPress={editor.submitForm}
        />
      }
      headerRight={
        id !== undefined && (
          <IconButton
            icon={History}
            label="History"
            onPress={() => navigation.navigate('AuditLog', { subjectId: id })}
          />
        )
      }
      leadAction={notice}
      title={title}
    >
      {!isOffline && staleSince !== undefined && (
        <StaleBanner isOffline={false} updatedAt={staleSince} />
      )}
      {children}
      {id !== undefined && recordName !== undefined && (
        <DeleteButton
          name={recordName}
          onDeleted={closeForm}
          recordKey={{ id, resource }}
        />
      )}
    </Screen>
  );
}
