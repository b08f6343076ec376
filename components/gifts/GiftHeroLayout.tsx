import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BackButton, Confetti, GradientView, HeaderBar, Hills } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import type { CardDesign } from '@/lib/api/cards';

import GiftCardFace from './GiftCardFace';

interface GiftHeroLayoutProps {
  title: string;
  design: CardDesign;
  amount?: number;
  /** Adds confetti and a gold backing. Otherwise the card is dimmed. */
  isFestive: boolean;
  /** The details, at the top of the panel under the card. */
  children: ReactNode;
  /** The buttons, which stay in view while the rest scrolls. */
  footer: ReactNode;
}

/** The full-screen presentation of a gift: its card on indigo, above a panel. */
export default function GiftHeroLayout(props: GiftHeroLayoutProps) {
  const { title, design, amount, isFestive, children, footer } = props;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isDecorated = isFestive && !isShortScreen;
  const paddingBottom = useBottomOffset() + 4;
  return (
    <GradientView gradient="feature" className="flex-1" style={{ paddingTop: Math.max(top, 8) }}>
      {isFocused && <StatusBar style="light" />}
      <HeaderBar>
        <BackButton isClose variant="glass" />
      </HeaderBar>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className={`grow items-center justify-center gap-2 px-8 ${isShortScreen ? 'pb-6' : 'pb-12'}`}
        >
          <Hills />
          {isDecorated && <Confetti />}
          {isDecorated && (
            <AppText
              variant="overline"
              color="featureLabel"
              maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            >
              {t('gifts.claim.overline')}
            </AppText>
          )}
          <AppText
            variant={isShortScreen ? 'heading2' : 'heading1'}
            color="white"
            role="heading"
            className="self-stretch text-center"
          >
            {title}
          </AppText>
          <View className={`w-full max-w-[320px] ${isShortScreen ? 'mt-3' : 'mt-6'}`}>
            {isFestive && (
              <GradientView
                gradient="reward"
                className="absolute inset-x-2 inset-y-0 rounded-card"
                style={{ transform: [{ rotate: '5deg' }] }}
              />
            )}
            <View style={{ transform: [{ rotate: '-4deg' }] }}>
              <GiftCardFace design={design} amount={amount} />
              {!isFestive && <View className="absolute inset-0 rounded-card bg-feature/40" />}
            </View>
          </View>
        </View>
        <View className="gap-1 rounded-t-sheet bg-surface px-6 pb-1 pt-4">{children}</View>
      </ScrollView>
      <View className="-mt-px gap-3 bg-surface px-6 pt-4" style={{ paddingBottom }}>
        {footer}
      </View>
    </GradientView>
  );
}
