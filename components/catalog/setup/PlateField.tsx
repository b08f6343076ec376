import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { BottomSheet, IconButton, RowGroup, TextField } from '@/components/shared';
import { useDeletePlate, useOrderPreferences } from '@/hooks/catalog/useOrderPreferences';

import SavedEntryRow from './SavedEntryRow';

interface PlateFieldProps {
  value: string;
  error: string | undefined;
  onChange: (plate: string) => void;
  ref: Ref<TextInput>;
}

export default function PlateField({ value, error, onChange, ref }: PlateFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedPlates = useOrderPreferences().data?.plates ?? [];
  const deletePlate = useDeletePlate();

  function selectPlate(plate: string) {
    onChange(plate);
    setIsSheetOpen(false);
  }

  async function removePlate(id: string, plate: string) {
    await deletePlate.mutateAsync(id);
    if (plate === value) onChange('');
    if (savedPlates.length === 1) setIsSheetOpen(false);
  }

  const savedPlatesButton = savedPlates.length > 0 && (
    <View className="-mr-2">
      <IconButton
        icon="chevron-down"
        variant="plain"
        label={t('catalog.plate.saved')}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );
  return (
    <>
      <TextField
        ref={ref}
        label={t('catalog.plate.label')}
        placeholder={t('catalog.plate.placeholder')}
        hint={t('catalog.plate.hint')}
        error={error}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="done"
        trailing={savedPlatesButton}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('catalog.plate.saved')}
      >
        <RowGroup isPlain>
          {savedPlates.map(({ id, plate }) => (
            <SavedEntryRow
              key={id}
              title={plate}
              icon="navigation"
              isSelected={plate === value}
              onSelect={() => selectPlate(plate)}
              onDelete={() => removePlate(id, plate)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
