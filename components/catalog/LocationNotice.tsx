import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, IconTile, SurfaceCard } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import type { PermissionFailure } from '@/lib/device/types';

interface LocationNoticeProps {
  failure: PermissionFailure;
  /** What the screen offers without a position. */
  message: string;
  onRetry: () => Promise<unknown>;
}

export default function LocationNotice({ failure, message, onRetry }: LocationNoticeProps) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const isCompact = useIsCompactLayout();
  const action =
    failure === 'denied'
      ? { label: t('catalog.location.openSettings'), onPress: () => system.openSettings() }
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <SurfaceCard className="flex-row items-center gap-3">
      {!isCompact && <IconTile icon="map-pin" tone="secondary" />}
      <View className="flex-1">
        <AppText variant="bodyStrong">{t(`catalog.location.${failure}`)}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {message}
        </AppText>
      </View>
      <Button variant="soft" size="small" {...action} />
    </SurfaceCard>
  );
}
