import { useState } from 'react';

import { WORKBOOK_MIME_TYPE } from '@/hooks/admin/useShareWorkbook';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import type { StoreImportReport } from '@/lib/api/editors';
import { hasErrorCode } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/device/types';

import { useStoreImport, useStoreImportPreview } from './useStoreRecords';

/** Picks a store workbook, previews it, and imports the file that was previewed. */
export function useWorkbookImport(onImported: (report: StoreImportReport) => void) {
  const { files } = useDeviceServices();
  const previewRequest = useStoreImportPreview();
  const importRequest = useStoreImport();
  const [preview, setPreview] = useState<{ file: PickedFile; report: StoreImportReport }>();
  const [error, setError] = useState<unknown>(null);

  async function loadPreview(file: PickedFile) {
    setError(null);
    try {
      setPreview({ file, report: await previewRequest.mutateAsync(file) });
    } catch (previewError) {
      // The previous file must not stay importable under the error of this one.
      setPreview(undefined);
      setError(previewError);
    }
  }

  async function pickWorkbook() {
    const file = await files.pickFile(WORKBOOK_MIME_TYPE).catch(setError);
    if (file) await loadPreview(file);
  }

  async function importWorkbook(file: PickedFile) {
    setError(null);
    try {
      onImported(await importRequest.mutateAsync(file));
    } catch (importError) {
      // The stores changed after the preview; a new one lists the rows that now conflict.
      if (hasErrorCode(importError, 'STORE_IMPORT_INVALID')) await loadPreview(file);
      setError(importError);
    }
  }

  const changeCount = preview?.report.errors.length === 0 ? preview.report.changes.length : 0;
  return {
    preview,
    changeCount,
    error,
    isImporting: importRequest.isPending,
    pickWorkbook,
    loadPreview,
    importWorkbook,
  };
}
