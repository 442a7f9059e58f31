import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useToast } from '@/components/overlays/useToast';
import { toRequestError } from '@/data/errors';
import type { ValueProps } from '@/hooks/forms/useField';

interface SheetEditorRowProps {
  children: (field: ValueProps<string>) => ReactNode;
  icon: LucideIcon;
  initialText?: string;
  invalidMessage: string;
  isValid: (text: string) => boolean;
  onSave: (text: string) => Promise<unknown>;
  saveLabel: string;
  subtitle: string;
  successMessage: string;
  title: string;
}

/** A row that opens a sheet, which edits and saves one text value. */
export function SheetEditorRow({
  children,
  initialText = '',
  invalidMessage,
  isValid,
  onSave,
  saveLabel,
  successMessage,
  ...rowProps
}: SheetEditorRowProps): ReactElement {
  const displayToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function openSheet(): void {
    changeText(initialText);
    setIsOpen(true);
  }

  async function saveText(): Promise<void> {
    if (!isValid(text)) {
      setError(invalidMessage);
      return;
    }
    setIsSaving(true);
    try {
      await onSave(text);
      setIsOpen(false);
      displayToast({ message: successMessage });
    } catch (saveError) {
      setError(toRequestError(saveError).message);
    }
    setIsSaving(false);
  }

  return (
    <>
      <ListRow onPress={openSheet} {...rowProps} />
      <BottomSheet
        actions={
          <Button
            isLoading={isSaving}
            label={saveLabel}
            onPress={() => void saveText()}
          />
        }
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
      >
        {children({ error, onChange: changeText, value: text })}
      </BottomSheet>
    </>
  );
}
