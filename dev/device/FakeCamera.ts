import type { CapturedPhoto, TextLine, TextRecognizer } from '@/device/camera';

import { Emitter } from './Emitter';
import { createSampleMedia } from './sampleMedia';

export const PHOTO_SIZE = { height: 720, width: 960 };
export const PLATE_FRAME = { height: 120, left: 210, top: 300, width: 540 };

/** What the camera points at. It backs both camera views and text recognition. */
export class FakeCamera implements TextRecognizer {
  readonly codes = new Emitter<string>();
  /** The step that fails. Set `start` before the view mounts. */
  failure: 'capture' | 'recognition' | 'start' | null = null;
  isActive = false;
  isTorchOn = false;
  /** The recognised lines. With null, they are `plateText` in `PLATE_FRAME`. */
  lines: TextLine[] | null = null;
  /** The plate in the viewfinder and in the next photo. */
  plateText = 'KJA-482 XA';

  /** `drawPlate` returns a JPEG data URI. Jest has no canvas, and uses a sample. */
  constructor(
    readonly drawPlate: (plateText: string) => string = () =>
      createSampleMedia('photo').uri,
  ) {}

  async capturePhoto(): Promise<CapturedPhoto> {
    if (!this.isActive || this.failure === 'capture') {
      throw new Error(
        `Cannot capture: isActive=${this.isActive}, failure=${this.failure}.`,
      );
    }
    const uri = this.drawPlate(this.plateText);
    return { ...createSampleMedia('photo', { uri }), ...PHOTO_SIZE };
  }

  async recognizeLines(_photoUri: string): Promise<TextLine[]> {
    if (this.failure === 'recognition') {
      throw new Error('Cannot recognise text: failure=recognition.');
    }
    return this.lines ?? [{ frame: PLATE_FRAME, text: this.plateText }];
  }

  /** Shows a QR code for one frame. Throws unless a scanner is active. */
  scanCode(value: string): void {
    if (this.codes.listenerCount === 0) {
      throw new Error(`No active scanner received code "${value}".`);
    }
    this.codes.emit(value);
  }
}
