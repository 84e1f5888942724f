export type ScannerFailure = 'denied' | 'unavailable';

/** A live camera view that fills its parent and reads QR codes. */
export interface ScannerProps {
  /** Called many times a second while a code is in view. */
  onScan: (text: string) => void;
  onFailure: (failure: ScannerFailure) => void;
}
