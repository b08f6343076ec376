import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, CountBadge, IconButton, ScreenFooter } from '@/components/shared';
import { MENU_TINTS, type MenuTint } from '@/constants/tones';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { countUnits } from '@/lib/catalog/cartLines';

interface ItemOptionsLayoutProps {
  tint: MenuTint;
  hero: ReactNode;
  footer: ReactNode;
  hasCartButton: boolean;
  children: ReactNode;
}

function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitCount = useCartStore((state) => countUnits(state.lines));
  return (
    <>
      <IconButton
        icon="shopping-bag"
        label={t('catalog.cart.open', { count: unitCount })}
        onPress={() => navigation.navigate('Checkout', undefined, { pop: true })}
      />
      <CountBadge count={unitCount} className="pointer-events-none absolute -right-1.5 -top-1.5" />
    </>
  );
}

/** A picture on the item's tint, under floating buttons, with a sheet that scrolls up over it. */
export default function ItemOptionsLayout({
  tint,
  hero,
  footer,
  hasCartButton,
  children,
}: ItemOptionsLayoutProps) {
  const backgroundColor = useColorTokens()[MENU_TINTS[tint]];
  const statusBarHeight = Math.max(useSafeAreaInsets().top, 8);
  const buttonStyle = { top: statusBarHeight + 8 };
  return (
    <View className="flex-1 bg-surface">
      <View style={{ height: statusBarHeight, backgroundColor }} />
      <View className="absolute left-5 z-10" style={buttonStyle}>
        <BackButton />
      </View>
      <View className="absolute right-5 z-10" style={buttonStyle}>
        {hasCartButton && <CartButton />}
      </View>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false}>
        <View style={{ backgroundColor }}>{hero}</View>
        <View className="-mt-7 gap-4 rounded-t-sheet bg-surface px-5 pb-7 pt-6">{children}</View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
