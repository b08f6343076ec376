import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  BottomSheet,
  IconTile,
  ListRow,
  RowGroup,
  SurfaceCard,
} from '@/components/shared';

const OPTIONS = [
  {
    route: 'RegisterCard',
    icon: 'hash',
    tone: 'secondary',
    titleKey: 'cards.register.title',
    hintKey: 'cards.list.registerHint',
  },
  {
    route: 'BuyCard',
    icon: 'smartphone',
    tone: 'primary',
    titleKey: 'cards.buy.title',
    hintKey: 'cards.list.buyHint',
  },
] as const;

export function AddCardTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      {OPTIONS.map(({ route, icon, tone, titleKey, hintKey }) => (
        <SurfaceCard key={route} onPress={() => navigation.navigate(route)} className="flex-1">
          <IconTile icon={icon} tone={tone} />
          <AppText variant="bodyStrong" className="mt-3">
            {t(titleKey)}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {t(hintKey)}
          </AppText>
        </SurfaceCard>
      ))}
    </View>
  );
}

export function AddCardSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('cards.list.add')}>
      <RowGroup isPlain>
        {OPTIONS.map(({ route, icon, tone, titleKey, hintKey }) => (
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
