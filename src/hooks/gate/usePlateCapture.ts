import { useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/overlays/useToast';
import { MAX_OCR_TEXT_LENGTH } from '@/data/services/gate';
import type { CapturedPhoto, PhotoCameraHandle } from '@/device/camera';
import { useDevice } from '@/hooks/app/useRuntime';
import { useCameraPermission } from '@/hooks/camera/useCameraPermission';
import {
  extractPlate,
  type PlateReading,
} from '@/utils/plateReading/extractPlate';

export interface PlateCapture {
  ocrText: string;
  photo: CapturedPhoto;
  reading: PlateReading;
}

export interface PlateCamera {
  isReading: boolean;
  openSettings: () => void;
  readPlate: () => Promise<void>;
  setHasFailed: (hasFailed: boolean) => void;
  status: 'checking' | 'denied' | 'failed' | 'ready';
}

const CAMERA_STATUSES = {
  blocked: 'denied',
  checking: 'checking',
  denied: 'denied',
  granted: 'ready',
} as const;

/** Photographs and reads a plate. The caller owns the photo's temporary file. */
export function usePlateCapture(
  cameraRef: RefObject<PhotoCameraHandle | null>,
  onCapture: (capture: PlateCapture) => void,
): PlateCamera {
  const { haptics, textRecognizer } = useDevice();
  const displayToast = useToast();
  const { openSettings, status } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const [isReading, setIsReading] = useState(false);

  async function readPlate(): Promise<void> {
    if (isReading || !cameraRef.current) {
      return;
    }
    Keyboard.dismiss();
    setIsReading(true);
    try {
      const photo = await cameraRef.current.capturePhoto();
      // A photo that cannot be read is still evidence.
      const lines = await textRecognizer
        .recognizeLines(photo.uri)
        .catch(() => []);
      const reading = extractPlate(lines);
      const rawText = lines.map(({ text }) => text).join('\n');
      const ocrText = [...rawText].slice(0, MAX_OCR_TEXT_LENGTH).join('');
      haptics.trigger(reading.needsConfirmation ? 'error' : 'impact');
      onCapture({ ocrText, photo, reading });
    } catch {
      displayToast({
        message: "Couldn't take the photo. Try again, or type the plate.",
        tone: 'danger',
      });
    }
    setIsReading(false);
  }

  return {
    isReading,
    openSettings,
    readPlate,
    setHasFailed,
    status: hasFailed ? 'failed' : CAMERA_STATUSES[status],
  };
}
