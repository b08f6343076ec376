import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, InlineNotice } from '@/components/shared';
import type { Receipt } from '@/lib/api/counter';

import ReceiptDetails from './ReceiptDetails';
import ReversalDialog from './ReversalDialog';

interface StoreReceiptSheetProps {
  /** The sheet is closed while it is null. */
  receipt: Receipt | null;
  onReversed: (receipt: Receipt) => void;
  onClose: () => void;
}

export default function StoreReceiptSheet({
  receipt,
  onReversed,
  onClose,
}: StoreReceiptSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reversalButton = receipt?.isReversible && (
    <Button
      variant="dangerSoft"
      label={t(`counter.reversal.${receipt.kind}.action`)}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <BottomSheet
        isOpen={receipt !== null}
        onClose={onClose}
        title={receipt ? t(`counter.receipt.kind.${receipt.kind}`) : ''}
        footer={reversalButton}
      >
        {receipt && <ReceiptDetails receipt={receipt} />}
        {receipt && !receipt.isReversible && !receipt.reversedAt && (
          <InlineNotice message={t(`counter.reversal.${receipt.kind}.unavailable`)} />
        )}
      </BottomSheet>
      {receipt && (
        <ReversalDialog
          isOpen={isConfirming}
          receipt={receipt}
          onReversed={onReversed}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
