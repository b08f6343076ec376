import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ScalePressable } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useConsoleStore } from '@/hooks/staff/useConsoleStore';

import PauseSheet from './PauseSheet';

const DOT_CLASS_NAMES = { open: 'bg-success', paused: 'bg-reward', closed: 'bg-border-strong' };

/** Says whether the store takes orders, and opens the pause sheet. */
export default function StoreStatusButton() {
  const { t } = useTranslation();
  const { data: state } = useConsoleStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!state) return null;

  const inactiveStatus = state.pausedUntil ? 'paused' : 'closed';
  const status = state.isTakingOrders ? 'open' : inactiveStatus;
  const label = t(`staff.storeStatus.${status}`);
  return (
    <>
      <ScalePressable
        aria-label={`${label}, ${t('staff.pause.title')}`}
        hitSlop={4}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3.5"
      >
        <View className={`h-2 w-2 rounded-full ${DOT_CLASS_NAMES[status]}`} />
        <AppText variant="bodySmallStrong" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
          {label}
        </AppText>
      </ScalePressable>
      <PauseSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        pausedUntil={state.pausedUntil}
      />
    </>
  );
}
