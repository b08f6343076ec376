import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MenuTint } from '@/constants/tones';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';

import AmountText from './AmountText';
import AppText from './AppText';
import MenuImage from './MenuImage';
import SurfaceCard from './SurfaceCard';
import Tag from './Tag';

const BADGE_TONES = { best: 'primarySolid', new: 'secondarySolid' } as const;

interface MenuItemCardProps {
  name: string;
  price: number;
  imageUrl: string | null | undefined;
  tint?: MenuTint;
  badge?: keyof typeof BADGE_TONES | null;
  isSoldOut?: boolean;
  /** A fixed width for a horizontal list. Otherwise the card fills its column. */
  isCompact?: boolean;
  onPress: () => void;
  /** A button at the bottom right. It is a sibling of the card, because buttons cannot nest. */
  action?: ReactNode;
}

export default function MenuItemCard({
  name,
  price,
  imageUrl,
  tint,
  badge,
  isSoldOut = false,
  isCompact = false,
  onPress,
  action,
}: MenuItemCardProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const isLargeText = useIsLargeText();
  const compactClassName = isLargeText ? 'w-48' : 'w-36';
  const color = isSoldOut ? 'textMuted' : 'text';
  const label = [name, formatWon(price), isSoldOut && t('common.soldOut')]
    .filter(Boolean)
    .join(', ');
  return (
    <View className={isCompact ? compactClassName : 'grow'}>
      <SurfaceCard isPadded={false} onPress={onPress} accessibilityLabel={label} className="grow">
        <View className="overflow-hidden rounded-t-card">
          <MenuImage
            imageUrl={imageUrl}
            tint={tint}
            size={isCompact ? 132 : 156}
            isWide
            isSoldOut={isSoldOut}
          />
          <View className="absolute left-2.5 top-2.5">
            {isSoldOut && <Tag label={t('common.soldOut')} tone="inverse" />}
            {!isSoldOut && badge && (
              <Tag label={t(`common.badge.${badge}`)} tone={BADGE_TONES[badge]} />
            )}
          </View>
        </View>
        <View className="grow justify-between gap-0.5 px-3 py-2.5">
          <AppText variant="bodyStrong" color={color} numberOfLines={isLargeText ? undefined : 2}>
            {name}
          </AppText>
          <View className={`justify-center ${action ? 'min-h-8 pr-8' : 'pb-0.5'}`}>
            <AmountText amount={price} color={color} />
          </View>
        </View>
      </SurfaceCard>
      {action ? <View className="absolute bottom-2.5 right-2.5">{action}</View> : null}
    </View>
  );
}
