import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, type IconName, RadioRow } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { showToast } from '@/stores/toastStore';

interface SavedEntryRowProps {
  title: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: () => void;
  onDelete: () => Promise<unknown>;
}

/** A saved plate or address, to choose or to delete. */
export default function SavedEntryRow({ onDelete, ...rowProps }: SavedEntryRowProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <RadioRow {...rowProps} />
      </View>
      <IconButton
        icon="trash-2"
        variant="plain"
        label={t('catalog.setup.deleteEntry', { name: rowProps.title })}
        onPress={() => onDelete().catch((error) => showToast(getErrorMessage(error), 'error'))}
      />
    </View>
  );
}
