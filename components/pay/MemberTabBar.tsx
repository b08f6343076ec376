import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';

import PaySheet from './PaySheet';

const TAB_ICONS = { Home: 'home', Order: 'coffee', Cards: 'credit-card', MyPage: 'user' } as const;

/** The member's tab bar, whose raised button opens the Pay sheet over any tab. */
export default function MemberTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPaySheetOpen, setIsPaySheetOpen] = useState(false);
  const payAction = {
    label: t('app.tabs.pay'),
    onPress: () => setIsPaySheetOpen(true),
    isOffline: !isOnline,
  };
  return (
    <>
      <FloatingTabBar {...props} icons={TAB_ICONS} payAction={payAction} />
      <PaySheet isOpen={isPaySheetOpen} onClose={() => setIsPaySheetOpen(false)} />
    </>
  );
}
