import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { useDevice } from '@/hooks/app/useRuntime';
import type { MediaEntry } from '@/hooks/media/mediaEntry';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { MEDIA_KIND_LABELS } from '@/utils/media';

import { AudioControls } from './AudioControls';
import { ZoomablePhoto } from './ZoomablePhoto';

interface MediaContentProps {
  item: MediaEntry;
  /** Receives 1 for the next item and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

function CenteredScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.centered}
    >
      {children}
    </ScrollView>
  );
}

function AvailableContent({
  item: { durationMs, isLocal, kind },
  onSwipe,
  uri,
}: MediaContentProps & { uri: string }): ReactElement {
  const { colors } = useTheme();
  const { VideoPlayer } = useDevice();
  const { onError, reload, source } = useMediaSource(uri, isLocal);
  const [isLoaded, setIsLoaded] = useState(false);

  if (!source) {
    const title = `Couldn't open this ${MEDIA_KIND_LABELS[kind].toLowerCase()}`;
    return (
      <CenteredScrollView>
        {isLocal ? (
          <EmptyState
            hint="This phone can't show the file."
            icon={FileX}
            title={title}
            tone="warning"
          />
        ) : (
          <ErrorState
            message="Check your connection and try again."
            onRetry={reload}
            title={title}
          />
        )}
      </CenteredScrollView>
    );
  }
  if (kind === 'audio') {
    return (
      <CenteredScrollView>
        <AudioControls
          durationMs={durationMs ?? 0}
          onError={onError}
          source={source}
        />
      </CenteredScrollView>
    );
  }
  const props = { onError, onLoad: () => setIsLoaded(true), source };
  return (
    <>
      {kind === 'photo' ? (
        <ZoomablePhoto {...props} onSwipe={onSwipe} />
      ) : (
        <VideoPlayer {...props} />
      )}
      {!isLoaded && (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.accent}
          size="large"
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </>
  );
}

export function MediaContent({
  item,
  onSwipe,
}: MediaContentProps): ReactElement {
  if (item.uri !== null) {
    return <AvailableContent item={item} onSwipe={onSwipe} uri={item.uri} />;
  }
  return (
    <CenteredScrollView>
      {item.state === 'failed' ? (
        <EmptyState
          hint={`${item.failureReason} It can be sent again from the phone that added it.`}
          icon={CloudOff}
          title="This didn't upload"
          tone="danger"
        />
      ) : (
        <EmptyState
          hint="It will appear here once the phone that added it has sent it."
          icon={CloudUpload}
          title="Not uploaded yet"
          tone="warning"
        />
      )}
    </CenteredScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  spinner: { pointerEvents: 'none' },
});
