import { useDeviceServices } from '@/hooks/app/useDeviceServices';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const INVALID_FILE_NAME_CHARACTERS = /[\s\\/:*?"<>|#%]+/g;

/** Returns the function that hands a downloaded workbook to the share sheet as `<name>.xlsx`. */
export function useShareWorkbook() {
  const { sharing } = useDeviceServices();
  return (name: string, bytes: Uint8Array<ArrayBuffer>) =>
    sharing.shareFile({
      name: `${name.replace(INVALID_FILE_NAME_CHARACTERS, '-')}.xlsx`,
      mimeType: WORKBOOK_MIME_TYPE,
      bytes,
    });
}
