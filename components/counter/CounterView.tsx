import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkStatusBanner, Screen, SegmentedControl, TextButton } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCounter } from '@/hooks/counter/useCounter';
import { useSaleQuote } from '@/hooks/counter/useSaleQuote';
import { useScannerMode } from '@/hooks/counter/useScannerMode';
import { useTopupEntry } from '@/hooks/counter/useTopupEntry';
import { useIsScreenVisible } from '@/hooks/shared/useOverlayQueue';
import { type CartLine, isWithinLimits, mergeLines } from '@/lib/catalog/cartLines';
import { showToast } from '@/stores/toastStore';

import BarcodeField from './BarcodeField';
import CameraPanel from './CameraPanel';
import CounterHeader from './CounterHeader';
import CounterRefusalSheet from './CounterRefusalSheet';
import CounterResultSheet from './CounterResultSheet';
import MenuPickerSheet from './MenuPickerSheet';
import PaymentActions from './PaymentActions';
import SaleEntry from './SaleEntry';
import SaleTotal from './SaleTotal';
import ScannedRows from './ScannedRows';
import TopupButton from './TopupButton';
import TopupPanel from './TopupPanel';

export default function CounterView() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scannerMode = useScannerMode();
  const counter = useCounter();
  const saleQuote = useSaleQuote(counter);
  const topupEntry = useTopupEntry(counter);
  const { draft, updateDraft, isScanning } = counter;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isScannerPaused = !useIsScreenVisible() || isScanning || counter.isSubmitting;
  const hasCard = draft.scannedCard !== null;
  const isTopup = draft.mode === 'topup';

  function addLine(line: CartLine) {
    const lines = mergeLines([...draft.lines, line]);
    if (isWithinLimits(lines)) updateDraft({ lines });
    else showToast(t('catalog.cart.limit'), 'error');
  }

  const footer = isTopup ? (
    <TopupButton entry={topupEntry} isLoading={counter.isSubmitting} />
  ) : (
    <PaymentActions counter={counter} saleQuote={saleQuote} />
  );
  return (
    <Screen header={<CounterHeader scannerMode={scannerMode} />} footer={footer} className="gap-3">
      {!isOnline && <NetworkStatusBanner message={t('counter.offline')} />}
      {scannerMode.isKeyboardMode ? (
        <BarcodeField
          cameraFailure={scannerMode.failure}
          isAwaitingScan={!isScannerPaused && !hasCard}
          isCompact={hasCard}
          onScan={counter.scanBarcode}
        />
      ) : (
        <CameraPanel
          scannerMode={scannerMode}
          isCompact={hasCard}
          isPaused={isScannerPaused}
          isScanning={isScanning}
          onScan={counter.scanBarcode}
        />
      )}
      <ScannedRows counter={counter} />
      <SegmentedControl
        accessibilityLabel={t('counter.mode.label')}
        options={[
          { value: 'payment', label: t('counter.mode.payment') },
          { value: 'topup', label: t(`counter.mode.${topupEntry.kind}`) },
        ]}
        value={draft.mode}
        onChange={(mode) => updateDraft({ mode })}
      />
      {isTopup ? (
        <TopupPanel entry={topupEntry} />
      ) : (
        <>
          <SaleEntry counter={counter} onAddItem={() => setIsPickerOpen(true)} />
          <SaleTotal saleQuote={saleQuote} />
        </>
      )}
      {saleQuote.request && (
        <TextButton
          icon="rotate-ccw"
          color="textMuted"
          label={t('counter.sale.clear')}
          isDisabled={counter.isSubmitting}
          onPress={counter.clearDraft}
        />
      )}
      <MenuPickerSheet
        isOpen={isPickerOpen}
        onAdd={addLine}
        onClose={() => setIsPickerOpen(false)}
      />
      <CounterResultSheet counter={counter} />
      <CounterRefusalSheet counter={counter} />
    </Screen>
  );
}
