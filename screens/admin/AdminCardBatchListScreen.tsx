import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardBatchCard from '@/components/admin/issuing/CardBatchCard';
import RequestDialog from '@/components/admin/RequestDialog';
import {
  EmptyStateView,
  IconButton,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import {
  useCardBatches,
  useConfirmCardBatch,
  useExportCardBatch,
} from '@/hooks/admin/useCardBatches';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import type { CardBatch } from '@/lib/api/admin';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminCardBatchListScreen({
  navigation,
}: RootScreenProps<'AdminCardBatchList'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const batchesQuery = useCardBatches();
  const exportBatch = useExportCardBatch();
  const confirmBatch = useConfirmCardBatch();
  const [receivedBatch, setReceivedBatch] = useState<CardBatch | null>(null);
  const createAction = {
    label: t('admin.batches.create'),
    onPress: () => navigation.navigate('AdminCardBatchForm'),
  };

  function sharePrintFile(batch: CardBatch) {
    return exportBatch
      .mutateAsync(batch)
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('admin.menu.rows.AdminCardBatchList')}
          actions={<IconButton icon="plus" {...createAction} />}
        />
      }
    >
      <PagedList
        layout="cards"
        query={batchesQuery}
        renderItem={(batch) => (
          <CardBatchCard
            batch={batch}
            onExport={() => sharePrintFile(batch)}
            onConfirm={() => setReceivedBatch(batch)}
          />
        )}
        empty={
          <EmptyStateView
            artwork="noCards"
            title={t('admin.batches.empty')}
            message={t('admin.batches.emptyMessage')}
            action={createAction}
          />
        }
      />
      <RequestDialog
        isOpen={receivedBatch !== null}
        onClose={() => setReceivedBatch(null)}
        icon="package"
        isDestructive
        title={t('admin.batches.receipt.title')}
        message={t('admin.batches.receipt.message', { name: receivedBatch?.name })}
        confirmLabel={t('admin.batches.receipt.confirm')}
        successMessage={t('admin.batches.receipt.done')}
        sendRequest={async () => receivedBatch && confirmBatch.mutateAsync(receivedBatch.id)}
      />
    </ScreenFrame>
  );
}
