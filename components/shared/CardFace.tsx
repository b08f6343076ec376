import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCardArtwork } from '@/constants/artwork';
import { CARD_ASPECT_RATIO } from '@/constants/layout';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';

import AmountText from './AmountText';
import AppText from './AppText';
import Tag from './Tag';
import Wordmark from './Wordmark';

const SIX_DIGIT_AMOUNT = 100_000;

interface CardFaceProps {
  design: string;
  /** At the top left, after the tag. */
  name?: string;
  isMain?: boolean;
  isFrozen?: boolean;
  hasWordmark?: boolean;
  /** The line above the amount. */
  amountLabel?: string;
  amount?: number;
  /** The line below the amount. */
  caption?: string;
  /** Square bottom corners and no shadow, for a face that tops a larger card. */
  isAttached?: boolean;
  /** Below the amount. Text here is white and stays in the left half. */
  children?: ReactNode;
}

interface FaceTextProps {
  text: string | undefined;
  numberOfLines?: number;
  className?: string;
}

function FaceText({ text, numberOfLines = 1, className }: FaceTextProps) {
  const variant = useIsNarrowScreen() ? 'captionStrong' : 'bodySmallStrong';
  if (!text) return null;
  return (
    <AppText
      variant={variant}
      color="white"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      className={className}
    >
      {text}
    </AppText>
  );
}

export default function CardFace({
  design,
  name,
  isMain = false,
  isFrozen = false,
  hasWordmark = false,
  amountLabel,
  amount,
  caption,
  isAttached = false,
  children,
}: CardFaceProps) {
  const { t } = useTranslation();
  const shadowStyle = useShadowStyle('cardFace');
  // On a narrow screen, or with six digits, the usual sizes would reach the drawing in the right half.
  const isNarrowScreen = useIsNarrowScreen();
  const radiusClassName = isAttached ? 'rounded-t-card' : 'rounded-card';
  return (
    <View className={`w-full flex-row ${radiusClassName}`} style={!isAttached && shadowStyle}>
      <View className={`absolute inset-0 overflow-hidden bg-feature ${radiusClassName}`}>
        <Image
          source={getCardArtwork(design)}
          accessibilityLabel=""
          contentPosition="right"
          style={[StyleSheet.absoluteFill, { opacity: isFrozen ? 0.55 : 1 }]}
        />
      </View>
      {/* The empty view sets the minimum height, so that large text can make the face taller. */}
      <View className="w-full" style={{ aspectRatio: CARD_ASPECT_RATIO, marginRight: '-100%' }} />
      <View className={`w-full justify-between gap-2 ${isNarrowScreen ? 'p-4' : 'p-5'}`}>
        <View className="max-w-[51%] flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          {hasWordmark && <Wordmark fontSize={16} isWhite />}
          {isMain && <Tag label={t('common.card.main')} icon="star" tone="rewardSolid" />}
          {isFrozen && <Tag label={t('common.card.frozen')} icon="lock" tone="danger" />}
          <FaceText text={name} className="max-w-full" />
        </View>
        <View className="items-start gap-0.5">
          <FaceText text={amountLabel} numberOfLines={2} className="max-w-[55%]" />
          {amount !== undefined && (
            <AmountText
              amount={amount}
              variant={isNarrowScreen || amount >= SIX_DIGIT_AMOUNT ? 'numeralSm' : 'numeralMd'}
              color="white"
              isAnimated
            />
          )}
          <FaceText text={caption} />
          {children}
        </View>
      </View>
    </View>
  );
}
