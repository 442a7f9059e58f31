import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import {
  OverlayContext,
  OverlayOpenContext,
  type OverlayController,
  type ToastOptions,
} from './OverlayContext';
import { Toast } from './Toast';

interface OverlayProviderProps {
  children: ReactNode;
  /** Drawn above every sheet and dialog, and never hidden from screen readers. */
  topLayer?: ReactNode;
}

/** Hosts sheets, dialogs and toasts in the app's tree, because a native modal would cover the SOS button. */
export function OverlayProvider({
  children,
  topLayer,
}: OverlayProviderProps): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controller = useMemo<OverlayController>(
    () => ({
      displayToast: setToast,
      removeLayer: (id) => {
        setLayers(
          (current) => new Map([...current].filter(([key]) => key !== id)),
        );
      },
      setLayer: (id, content) => {
        setLayers((current) => new Map(current).set(id, content));
      },
    }),
    [],
  );
  return (
    <OverlayContext value={controller}>
      <View
        aria-hidden={layers.size > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          key={id}
          style={StyleSheet.absoluteFill}
        >
          {/* A layer that fails to render must not unmount the SOS button. */}
          <ErrorBoundary
            fallback={null}
            onError={() => controller.removeLayer(id)}
          >
            {content}
          </ErrorBoundary>
        </View>
      ))}
      <OverlayOpenContext value={layers.size > 0}>
        {topLayer}
      </OverlayOpenContext>
      {toast && <Toast onDismiss={() => setToast(null)} toast={toast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
