import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CountBadge, IconTile, SurfaceCard, type IconName } from '@/components/shared';
import type { Tone } from '@/constants/tones';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

interface ShortcutProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  tone: Tone;
  count?: number;
  onPress: () => void;
}

function Shortcut({
  label,
  accessibilityLabel = label,
  icon,
  tone,
  count = 0,
  onPress,
}: ShortcutProps) {
  return (
    <SurfaceCard
      isPadded={false}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 py-2.5"
    >
      <View>
        <IconTile icon={icon} tone={tone} size={36} isRound />
        <CountBadge count={count} className="absolute -top-1 left-6" />
      </View>
      <AppText variant="bodySmallStrong" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {label}
      </AppText>
    </SurfaceCard>
  );
}

export default function HomeShortcuts({ couponCount }: { couponCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <Shortcut
        label={t('home.shortcuts.order')}
        icon="coffee"
        tone="primary"
        onPress={() => navigation.navigate('MemberTabs', { screen: 'Order' })}
      />
      <Shortcut
        label={t('home.shortcuts.cards')}
        icon="credit-card"
        tone="secondary"
        onPress={() => navigation.navigate('MemberTabs', { screen: 'Cards' })}
      />
      <Shortcut
        label={t('home.shortcuts.coupons')}
        accessibilityLabel={t('home.pay.coupons', { count: couponCount })}
        icon="tag"
        tone="reward"
        count={couponCount}
        onPress={() => navigation.navigate('Coupons')}
      />
      <Shortcut
        label={t('home.shortcuts.stores')}
        icon="map-pin"
        tone="success"
        onPress={() => navigation.navigate('Stores')}
      />
    </View>
  );
}
