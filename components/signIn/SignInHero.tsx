import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Artwork, Wordmark } from '@/components/shared';

/** Below this window height, the drawing's drinks would reach the wordmark. */
const MIN_HEIGHT_FOR_DRINKS = 760;

export default function SignInHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasRoomForDrinks = useWindowDimensions().height >= MIN_HEIGHT_FOR_DRINKS;

  return (
    <View className="grow overflow-hidden bg-primary">
      <Artwork name="signInBackground" contentPosition={hasRoomForDrinks ? 'bottom' : 'top'} />
      <View
        className={`grow items-center justify-center gap-1 ${hasRoomForDrinks ? 'pb-[290px]' : 'pb-12'}`}
        style={{ paddingTop: top + 20 }}
      >
        <Wordmark fontSize={36} isWhite />
        <AppText variant="button" color="white">
          {t('account.signIn.tagline')}
        </AppText>
      </View>
    </View>
  );
}
