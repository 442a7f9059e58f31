import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { EmptyState } from '@/components/molecules/EmptyState';
import { PermissionDeniedState } from '@/components/molecules/PermissionDeniedState';
import { useDevice } from '@/hooks/app/useRuntime';
import { useCameraPermission } from '@/hooks/camera/useCameraPermission';
import { useCodeDeduplication } from '@/hooks/camera/useCodeDeduplication';

import { QrViewfinder } from './QrViewfinder';
import { TypedCodeSheet } from './TypedCodeSheet';

interface QrScannerPanelProps {
  /** Labels the typed entry's field, such as "Checkpoint code". */
  codeLabel: string;
  hint: string;
  /** Ignores scans, such as while a confirmation is open. */
  isPaused?: boolean;
  onCode: (value: string, details: { isTyped: boolean }) => void;
}

export function QrScannerPanel({
  codeLabel,
  hint,
  isPaused = false,
  onCode,
}: QrScannerPanelProps): ReactElement {
  const { haptics } = useDevice();
  const { openSettings, status } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const typedEntry = {
    label: 'Type the code',
    onPress: () => setIsTyping(true),
  };

  const handleDetection = useCodeDeduplication((value) => {
    haptics.trigger('impact');
    onCode(value, { isTyped: false });
  }, isPaused || isTyping);

  function renderScanner(): ReactElement {
    if (status === 'blocked' || status === 'denied') {
      return (
        <Card isFlush>
          <PermissionDeniedState
            alternative={typedEntry}
            icon={CameraOff}
            onOpenSettings={openSettings}
            reason="Allow the camera to scan QR codes, or type the code printed under each one."
            title="Camera access is off"
          />
        </Card>
      );
    }
    if (hasCameraFailed) {
      return (
        <Card isFlush>
          <EmptyState
            action={{
              label: 'Try again',
              onPress: () => setHasCameraFailed(false),
            }}
            hint="Another app may be using it."
            icon={CameraOff}
            title="The camera isn't working"
            tone="warning"
          >
            <Button {...typedEntry} tone="accent" variant="plain" />
          </EmptyState>
        </Card>
      );
    }
    return (
      <QrViewfinder
        hasPermission={status === 'granted'}
        hint={hint}
        onCode={handleDetection}
        onError={() => setHasCameraFailed(true)}
        onTypePress={typedEntry.onPress}
      />
    );
  }

  return (
    <>
      {renderScanner()}
      <TypedCodeSheet
        codeLabel={codeLabel}
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={(code) => onCode(code, { isTyped: true })}
      />
    </>
  );
}
