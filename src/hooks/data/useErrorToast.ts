import { useToast } from '@/components/overlays/useToast';
import { toRequestError } from '@/data/errors';

/** Returns a rejection handler that shows the server's reason, or the lack of a connection. */
export function useErrorToast(): (error: unknown) => void {
  const displayToast = useToast();
  return (error) =>
    displayToast({ message: toRequestError(error).message, tone: 'danger' });
}
