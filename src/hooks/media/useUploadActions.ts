import { useRuntime } from '@/hooks/app/useRuntime';
import { useConfirmedDiscard } from '@/hooks/settings/useConfirmedDiscard';

interface UploadActions {
  discardUpload: (uploadId: string, label: string) => void;
  retryUpload: (uploadId: string) => void;
}

export function useUploadActions(): UploadActions {
  const { uploads } = useRuntime();
  const discardAfterConfirmation = useConfirmedDiscard();
  return {
    discardUpload: (uploadId, label) =>
      void discardAfterConfirmation([label], () =>
        uploads.discardUpload(uploadId),
      ),
    retryUpload: (uploadId) => uploads.retryUpload(uploadId),
  };
}
