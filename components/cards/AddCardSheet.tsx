import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, RowGroup } from '@/components/shared';

import { ADD_CARD_OPTIONS } from './addCardOptions';

export default function AddCardSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('cards.list.add')}>
      <RowGroup isPlain>
        {ADD_CARD_OPTIONS.map(({ route, icon, tone, titleKey, hintKey }) => (
          <ListRow
            key={route}
            icon={icon}
            tone={tone}
            title={t(titleKey)}
            subtitle={t(hintKey)}
            onPress={() => {
              onClose();
              navigation.navigate(route);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
