import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/components/overlays/useConfirm';

/** Asks before leaving a form that `hasChanges`. Call the returned function after saving, before navigating away. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        message: "What you've entered won't be saved.",
        title: 'Discard your changes?',
        tone: 'danger',
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
