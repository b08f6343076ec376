import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import StoreReceiptRow from '@/components/counter/StoreReceiptRow';
import StoreReceiptSheet from '@/components/counter/StoreReceiptSheet';
import { EmptyStateView, PagedList, ScreenFrame, ScreenHeader } from '@/components/shared';
import { useStoreReceipts } from '@/hooks/counter/useReceipts';
import type { Receipt } from '@/lib/api/counter';

export default function StoreReceiptsScreen() {
  const { t } = useTranslation();
  const receiptsQuery = useStoreReceipts();
  const [openReceipt, setOpenReceipt] = useState<Receipt | null>(null);
  return (
    <ScreenFrame header={<ScreenHeader title={t('counter.history.title')} />}>
      <PagedList
        query={receiptsQuery}
        renderItem={(receipt) => (
          <StoreReceiptRow receipt={receipt} onPress={() => setOpenReceipt(receipt)} />
        )}
        empty={
          <EmptyStateView
            artwork="emptyCart"
            title={t('counter.history.emptyTitle')}
            message={t('counter.history.emptyMessage')}
          />
        }
      />
      <StoreReceiptSheet
        receipt={openReceipt}
        onReversed={setOpenReceipt}
        onClose={() => setOpenReceipt(null)}
      />
    </ScreenFrame>
  );
}
