import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork, Button, CenteredMessage, SurfaceCard } from '@/components/shared';

export default function NoCardPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SurfaceCard className="items-center gap-2">
      <Artwork name="noCards" width={156} height={130} />
      <CenteredMessage title={t('home.noCard.title')} message={t('home.noCard.message')} />
      <View className="mt-2 flex-row flex-wrap gap-2 self-stretch">
        <Button
          label={t('home.noCard.register')}
          variant="soft"
          size="small"
          onPress={() => navigation.navigate('RegisterCard')}
          className="grow"
        />
        <Button
          label={t('home.noCard.buy')}
          size="small"
          onPress={() => navigation.navigate('BuyCard')}
          className="grow"
        />
      </View>
    </SurfaceCard>
  );
}
