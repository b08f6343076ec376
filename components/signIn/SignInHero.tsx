import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Artwork, Wordmark } from '@/components/shared';

/** Below this window height, the drawing's drinks would reach the wordmark. */
const MIN_HEIGHT_FOR_DRINKS = 760;
/** The height of the drawing's sun and drinks, as a share of its width. */
const DRINKS_HEIGHT_RATIO = 0.82;
/** Enlarges the drawing so that only the sky and the top of the sun are in view. */
const SUNRISE_STYLE = { height: '194%' } as const;

export default function SignInHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasRoomForDrinks = height >= MIN_HEIGHT_FOR_DRINKS;

  return (
    <View className="grow overflow-hidden bg-primary">
      <Artwork
        name="signInBackground"
        contentPosition="bottom"
        style={!hasRoomForDrinks && SUNRISE_STYLE}
      />
      <View
        className="grow items-center justify-center gap-1"
        style={{
          paddingTop: top + 12,
          paddingBottom: hasRoomForDrinks ? width * DRINKS_HEIGHT_RATIO : '22%',
        }}
      >
        <Wordmark fontSize={36} isWhite />
        <AppText variant="button" color="white">
          {t('account.signIn.tagline')}
        </AppText>
      </View>
    </View>
  );
}
