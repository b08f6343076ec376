import { useDeviceServices } from '@/hooks/app/useDeviceServices';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns the function that hands a downloaded workbook to the share sheet as `<name>.xlsx`. */
export function useShareWorkbook() {
  const { sharing } = useDeviceServices();
  return (name: string, bytes: Uint8Array<ArrayBuffer>) =>
    sharing.shareFile({ name: `${name}.xlsx`, mimeType: WORKBOOK_MIME_TYPE, bytes });
}
