import type { Ref } from 'react';

import type { CapturedMedia } from './media';

/** Fills its parent. Mount it only with the camera permission granted. */
export interface CameraViewProps {
  isActive: boolean;
  /** Has no effect on a camera without a torch. */
  isTorchOn: boolean;
  /** The phone has no back camera, or the camera failed. */
  onError: () => void;
}

/** An upright JPEG. */
export interface CapturedPhoto extends CapturedMedia {
  height: number;
  width: number;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<CapturedPhoto>;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface QrScannerViewProps extends CameraViewProps {
  /** Called for every camera frame that contains a code. */
  onCode: (value: string) => void;
}

export interface TextLine {
  /** In pixels of the upright photo. */
  frame: { height: number; left: number; top: number; width: number };
  text: string;
}

export interface TextRecognizer {
  /** Runs on the phone, without a connection. */
  recognizeLines(photoUri: string): Promise<TextLine[]>;
}
