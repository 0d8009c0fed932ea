import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrFeedProps } from '../../../services/camera/camera-types';
import { Viewfinder } from './Viewfinder';

// The hook rebuilds its native scanner whenever this changes identity.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrFeed({ onCode, ...feed }: QrFeedProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([code, another]) => {
      // With two codes in view there is no telling whose is meant.
      if (code?.rawValue && !another) {
        onCode(code.rawValue);
      }
    },
    onError: () => feed.onProblem('failed'),
  });
  return <Viewfinder {...feed} output={output} />;
}
