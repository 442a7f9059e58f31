import CircleCheck from 'lucide-react-native/icons/circle-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserCheck from 'lucide-react-native/icons/user-check';

import { useConfirm } from '@/components/overlays/useConfirm';
import { toRequestError } from '@/data/errors';
import {
  useChangeIncidentMutation,
  type IncidentChange,
  type Witness,
} from '@/data/services/incidents';
import { useErrorToast } from '@/hooks/data/useErrorToast';

export interface IncidentActions {
  assignIncident: (assigneeId: string) => Promise<void>;
  closeIncident: () => Promise<void>;
  confirmWitness: (witness: Witness) => Promise<void>;
  escalateIncident: () => Promise<void>;
  /** The path of the request in flight. */
  pendingPath: IncidentChange['path'] | undefined;
  /** Repeats a close that the user has confirmed and the server has refused. */
  retryClose: () => Promise<void>;
  startInvestigation: () => Promise<void>;
}

/** `onNoteRequired` receives the server's refusal to close. Other failures show in a toast. */
export function useIncidentActions(
  incidentId: string,
  onNoteRequired: (message: string) => void,
): IncidentActions {
  const [changeIncident, { isLoading, originalArgs }] =
    useChangeIncidentMutation();
  const confirm = useConfirm();
  const displayError = useErrorToast();

  async function sendChange(change: IncidentChange): Promise<void> {
    try {
      await changeIncident({ ...change, incidentId }).unwrap();
    } catch (error) {
      const { code, message } = toRequestError(error);
      if (code === 'note_required') {
        onNoteRequired(message);
      } else {
        displayError(error);
      }
    }
  }

  return {
    assignIncident: (assigneeId) =>
      sendChange({ data: { assigneeId }, path: 'assign' }),
    async closeIncident() {
      const isConfirmed = await confirm({
        confirmLabel: 'Close incident',
        icon: CircleCheck,
        message:
          "It can't be reopened, and no more witnesses or evidence can be added.",
        title: 'Close this incident?',
      });
      if (isConfirmed) {
        await sendChange({ path: 'close' });
      }
    },
    async confirmWitness({ id, name }) {
      const isConfirmed = await confirm({
        confirmLabel: 'Confirm witness',
        icon: UserCheck,
        message: "This is recorded with your name, and can't be undone.",
        title: `Confirm ${name} as a witness?`,
      });
      if (isConfirmed) {
        await sendChange({ path: `witnesses/${id}/confirm` });
      }
    },
    async escalateIncident() {
      const isConfirmed = await confirm({
        confirmLabel: 'Escalate incident',
        icon: Megaphone,
        message:
          'Every supervisor is notified. If someone is in danger now, use SOS.',
        title: 'Escalate this incident?',
      });
      if (isConfirmed) {
        await sendChange({ path: 'escalate' });
      }
    },
    pendingPath: isLoading ? originalArgs?.path : undefined,
    retryClose: () => sendChange({ path: 'close' }),
    startInvestigation: () => sendChange({ path: 'investigate' }),
  };
}
