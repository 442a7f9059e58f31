import { useToast } from '@/components/overlays/useToast';
import {
  useRespondToAlertMutation,
  type ResponderAction,
} from '@/data/services/alerts';
import { useErrorToast } from '@/hooks/data/useErrorToast';

export interface AlertActions {
  /** The action whose request is in flight. */
  pendingAction: ResponderAction['action'] | undefined;
  /** Resolves to false after showing why the action failed. */
  performAction(action: ResponderAction): Promise<boolean>;
}

const SUCCESS_MESSAGES: Partial<Record<ResponderAction['action'], string>> = {
  'request-escalation': 'Supervisors have been asked to escalate.',
};

export function useAlertActions(): AlertActions {
  const [respondToAlert, { isLoading, originalArgs }] =
    useRespondToAlertMutation();
  const displayError = useErrorToast();
  const displayToast = useToast();
  return {
    pendingAction: isLoading ? originalArgs?.action : undefined,
    async performAction(action) {
      const { error } = await respondToAlert(action);
      const message = SUCCESS_MESSAGES[action.action];
      if (error) {
        displayError(error);
      } else if (message !== undefined) {
        displayToast({ message });
      }
      return !error;
    },
  };
}
