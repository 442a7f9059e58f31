import { useState } from 'react';

import type { MediaSource } from '@/device/media';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectConnectionStatus } from '@/store/slices/connection';

interface MediaSourceState {
  /** Pass it to the image or the player. */
  onError: () => void;
  reload: () => void;
  /** Null after a failure that a new access token does not explain. */
  source: MediaSource | null;
}

/**
 * Image loaders and players bypass the HTTP client, so this hook refreshes an
 * expired token for them. Key the calling component by `uri`.
 */
export function useMediaSource(
  uri: string,
  isLocal: boolean,
): MediaSourceState {
  const { uploads } = useRuntime();
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const createSource = (): MediaSource =>
    isLocal ? { uri } : uploads.getSource(uri);
  // State, so that a token refresh elsewhere does not restart playback.
  const [source, setSource] = useState<MediaSource | null>(createSource);

  const [lastStatus, setLastStatus] = useState(connectionStatus);
  if (connectionStatus !== lastStatus) {
    setLastStatus(connectionStatus);
    if (connectionStatus === 'connected' && source === null) {
      setSource(createSource());
    }
  }

  async function handleError(): Promise<void> {
    const renewedSource = isLocal
      ? null
      : await uploads.renewSource(uri).catch(() => null);
    const hasNewToken =
      renewedSource?.headers?.Authorization !== source?.headers?.Authorization;
    setSource(hasNewToken ? renewedSource : null);
  }

  return {
    onError: () => void handleError(),
    reload: () => setSource(createSource()),
    source,
  };
}
