import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { EntrySubmission } from '@/hooks/incidents/useEntryForm';

interface EntrySheetProps {
  /** The form's fields. */
  children: ReactNode;
  isOpen: boolean;
  onClose: () => void;
  submission: EntrySubmission;
  submitLabel: string;
  title: string;
}

/** The sheet of a `useEntryForm` form. Keep it mounted while closed, so that the text survives a stray tap. */
export function EntrySheet({
  children,
  submission: { errorMessage, isSubmitting, submitForm },
  submitLabel,
  ...sheetProps
}: EntrySheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      actions={
        <Button
          isLoading={isSubmitting}
          label={submitLabel}
          onPress={submitForm}
        />
      }
    >
      {errorMessage !== undefined && (
        <Banner icon={CircleAlert} message={errorMessage} tone="danger" />
      )}
      {children}
    </BottomSheet>
  );
}
