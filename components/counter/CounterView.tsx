import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  NetworkStatusBanner,
  Screen,
  SegmentedControl,
  TextButton,
} from '@/components/shared';
import ConsoleHeader from '@/components/staff/ConsoleHeader';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCounter } from '@/hooks/counter/useCounter';
import { type ScannerMode, useScannerMode } from '@/hooks/counter/useScannerMode';
import { useIsScreenVisible } from '@/hooks/shared/useOverlayQueue';
import { type CartLine, isWithinLimits, mergeLines } from '@/lib/catalog/cartLines';
import { createPaymentRequest } from '@/lib/counter/saleDraft';
import { showToast } from '@/stores/toastStore';

import BarcodeField from './BarcodeField';
import CameraPanel from './CameraPanel';
import CounterRefusalSheet from './CounterRefusalSheet';
import CounterResultSheet from './CounterResultSheet';
import MenuPickerSheet from './MenuPickerSheet';
import PaymentPanel from './PaymentPanel';
import SaleEntry from './SaleEntry';
import ScannedRows from './ScannedRows';
import TopupPanel from './TopupPanel';

function CounterHeader({ scannerMode }: { scannerMode: ScannerMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isKeyboardMode, chooseCamera, chooseKeyboard } = scannerMode;
  return (
    <ConsoleHeader
      title={t('counter.title')}
      actions={
        <>
          <Button
            variant="outline"
            size="pill"
            icon={isKeyboardMode ? 'camera' : 'edit-3'}
            label={t(`counter.scanner.${isKeyboardMode ? 'useCamera' : 'useKeyboard'}`)}
            onPress={isKeyboardMode ? chooseCamera : chooseKeyboard}
          />
          <IconButton
            icon="file-text"
            label={t('counter.history.title')}
            onPress={() => navigation.navigate('StoreReceipts')}
          />
        </>
      }
    />
  );
}

export default function CounterView() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scannerMode = useScannerMode();
  const counter = useCounter();
  const { draft, updateDraft, isScanning } = counter;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isScannerPaused = !useIsScreenVisible() || isScanning || counter.isSubmitting;
  const topupLabel = t(`counter.mode.${draft.scannedCard?.isUnsoldCard ? 'cardSale' : 'topup'}`);

  function addLine(line: CartLine) {
    const lines = mergeLines([...draft.lines, line]);
    if (isWithinLimits(lines)) updateDraft({ lines });
    else showToast(t('catalog.cart.limit'), 'error');
  }

  return (
    <Screen header={<CounterHeader scannerMode={scannerMode} />} className="gap-3">
      {!isOnline && <NetworkStatusBanner message={t('counter.offline')} />}
      {scannerMode.isKeyboardMode ? (
        <BarcodeField
          cameraFailure={scannerMode.failure}
          isAwaitingScan={!isScannerPaused && !draft.scannedCard}
          onScan={counter.scanBarcode}
        />
      ) : (
        <CameraPanel
          scannerMode={scannerMode}
          isCompact={draft.scannedCard !== null}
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
          { value: 'topup', label: topupLabel },
        ]}
        value={draft.mode}
        onChange={(mode) => updateDraft({ mode })}
      />
      {draft.mode === 'topup' ? (
        <TopupPanel counter={counter} />
      ) : (
        <>
          <SaleEntry counter={counter} onAddItem={() => setIsPickerOpen(true)} />
          <PaymentPanel counter={counter} />
        </>
      )}
      {createPaymentRequest(draft) && (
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
