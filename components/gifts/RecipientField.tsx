import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton, TextField, useBoundField } from '@/components/shared';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { formatPhoneNumber } from '@/lib/format';
import type { Recipient } from '@/lib/gifts/recipients';

import ContactPickerSheet from './ContactPickerSheet';

interface RecipientFieldProps {
  /** The name of the chosen contact; empty for a typed number. */
  name: string;
  onChangeName: (name: string) => void;
}

/** The recipient's phone number, typed or chosen from the contacts. */
export default function RecipientField({ name, onChangeName }: RecipientFieldProps) {
  const { t } = useTranslation();
  const { value, error, onChange } = useBoundField<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleChangeText(text: string) {
    onChange(formatPhoneNumber(text));
    onChangeName('');
  }

  function selectRecipient(recipient: Recipient) {
    onChange(recipient.phoneNumber);
    onChangeName(recipient.name);
    setIsPickerOpen(false);
  }

  return (
    <>
      <TextField
        label={t('gifts.compose.recipient')}
        placeholder="010-0000-0000"
        inputMode="tel"
        autoComplete="off"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={value}
        error={error}
        hint={name ? t('gifts.compose.recipientName', { name }) : undefined}
        onChangeText={handleChangeText}
        trailing={
          <TextButton
            label={t('gifts.compose.contacts')}
            icon="book"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <ContactPickerSheet
        isOpen={isPickerOpen}
        onSelect={selectRecipient}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
