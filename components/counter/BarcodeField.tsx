import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { IconButton, InlineNotice, TextField } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { findBarcodeProblem } from '@/lib/counter/barcodes';
import type { PermissionFailure } from '@/lib/device/types';
import { extractDigits } from '@/lib/format';

/** A closing sheet takes the focus back, so the field asks for it afterwards. */
const FOCUS_DELAY_MS = 100;

interface BarcodeFieldProps {
  cameraFailure: PermissionFailure | undefined;
  /** Focuses the field, so that a keyboard-style scanner needs no tap first. */
  isAwaitingScan: boolean;
  /** Leaves room for the sale once a card is scanned. A coupon can still be entered. */
  isCompact: boolean;
  onScan: (barcode: string) => void;
}

/** For typing, and for a scanner that types the digits and then Enter. */
export default function BarcodeField({
  cameraFailure,
  isAwaitingScan,
  isCompact,
  onScan,
}: BarcodeFieldProps) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const settingsAction = { label: t('counter.scanner.openSettings'), onPress: system.openSettings };

  useEffect(() => {
    if (!isAwaitingScan) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingScan]);

  function submitBarcode(submittedText: string) {
    const barcode = extractDigits(submittedText);
    const problem = findBarcodeProblem(barcode);
    if (problem) return setError(t(`counter.scanner.${problem}`));
    setText('');
    onScan(barcode);
  }

  /** The on-screen keypad has no Enter key on iOS, and would stay over the sale. */
  function submitTypedBarcode() {
    if (!findBarcodeProblem(extractDigits(text))) Keyboard.dismiss();
    submitBarcode(text);
  }

  function handleChangeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  return (
    <>
      {cameraFailure && !isCompact && (
        <InlineNotice
          icon="camera-off"
          message={t(`counter.scanner.${cameraFailure}`)}
          action={cameraFailure === 'denied' ? settingsAction : undefined}
        />
      )}
      <TextField
        ref={inputRef}
        label={t('counter.scanner.label')}
        isLabelHidden={isCompact}
        placeholder={isCompact ? t('counter.scanner.label') : undefined}
        hint={isCompact ? undefined : t('counter.scanner.hint')}
        icon="barcode"
        inputMode="numeric"
        autoComplete="off"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={handleChangeText}
        // A scanner types faster than React renders, so the event has the only complete text.
        onSubmitEditing={(event) => submitBarcode(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="corner-down-left"
            variant="soft"
            size={34}
            label={t('counter.scanner.submit')}
            onPress={submitTypedBarcode}
          />
        }
      />
    </>
  );
}
