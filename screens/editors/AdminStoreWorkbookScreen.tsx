import { useTranslation } from 'react-i18next';

import ImportReport from '@/components/editors/workbook/ImportReport';
import WorkbookGuide from '@/components/editors/workbook/WorkbookGuide';
import {
  Button,
  ErrorNotice,
  Screen,
  ScreenFooter,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import { useStoreExport } from '@/hooks/editors/useStoreRecords';
import { useWorkbookImport } from '@/hooks/editors/useWorkbookImport';
import { formatIsoDate } from '@/lib/format';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

function ExportButton() {
  const { t } = useTranslation();
  const storeExport = useStoreExport();
  return (
    <>
      <ErrorNotice error={storeExport.error} />
      <Button
        label={t('editors.workbook.export')}
        icon="share"
        variant="soft"
        isLoading={storeExport.isPending}
        onPress={() =>
          storeExport.mutate(t('editors.workbook.fileName', { date: formatIsoDate(Date.now()) }))
        }
      />
    </>
  );
}

export default function AdminStoreWorkbookScreen({
  navigation,
}: RootScreenProps<'AdminStoreWorkbook'>) {
  const { t } = useTranslation();
  const workbook = useWorkbookImport((report) => {
    showToast(t('editors.workbook.imported', report));
    navigation.popTo('AdminStoreList');
  });
  const { preview, changeCount } = workbook;
  const header = <ScreenHeader title={t('editors.workbook.title')} />;
  const pickButton = (
    <Button
      label={t(preview ? 'editors.workbook.pickAnother' : 'editors.workbook.pick')}
      icon="file-plus"
      variant={changeCount > 0 ? 'soft' : 'primary'}
      isDisabled={workbook.isImporting}
      onPress={workbook.pickWorkbook}
    />
  );

  if (!preview) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <ErrorNotice error={workbook.error} />
            <ExportButton />
            {pickButton}
          </>
        }
      >
        <WorkbookGuide />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <ImportReport
        fileName={preview.file.name}
        report={preview.report}
        onRefresh={() => workbook.loadPreview(preview.file)}
      />
      <ScreenFooter>
        <ErrorNotice error={workbook.error} />
        {pickButton}
        {changeCount > 0 && (
          <Button
            label={t('editors.workbook.apply', { count: changeCount })}
            onPress={() => workbook.importWorkbook(preview.file)}
          />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}
