export interface ScannerViewProps {
  /** Called for every frame that shows a barcode, so many times a second. */
  onScan: (barcode: string) => void;
  /** The camera could not start. */
  onUnavailable: () => void;
}
