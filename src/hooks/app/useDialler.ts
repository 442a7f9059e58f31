import Phone from 'lucide-react-native/icons/phone';

import { useConfirm } from '@/components/overlays/useConfirm';

import { useDevice } from './useRuntime';

/** Returns a function that opens the dialler, or shows the number if there is none. */
export function useDialler(): (phoneNumber: string) => void {
  const { links } = useDevice();
  const confirm = useConfirm();

  async function dialNumber(phoneNumber: string): Promise<void> {
    if (!(await links.dialNumber(phoneNumber))) {
      await confirm({
        cancelLabel: null,
        confirmLabel: 'Close',
        icon: Phone,
        isTitleLarge: true,
        message:
          "This device can't make calls. Dial the number on another phone.",
        title: phoneNumber,
      });
    }
  }

  return (phoneNumber) => void dialNumber(phoneNumber);
}
