import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerViewProps } from '../../camera';
import { BackCamera } from './BackCamera';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScannerView({
  onCode,
  ...cameraProps
}: QrScannerViewProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    // It reports one failed frame, and the next frame is the retry.
    onError: () => undefined,
  });
  return <BackCamera {...cameraProps} output={output} />;
}
