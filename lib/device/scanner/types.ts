export interface ScannerViewProps {
  onScan: (barcode: string) => void;
}
