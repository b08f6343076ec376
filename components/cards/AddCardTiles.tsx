import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconTile, SurfaceCard } from '@/components/shared';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';

import { ADD_CARD_OPTIONS } from './addCardOptions';

export default function AddCardTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {ADD_CARD_OPTIONS.map(({ route, icon, tone, titleKey, hintKey }) => (
        <SurfaceCard
          key={route}
          onPress={() => navigation.navigate(route)}
          className={isLargeText ? '' : 'flex-1'}
        >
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
