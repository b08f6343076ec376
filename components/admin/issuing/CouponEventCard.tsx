import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, ListRow, ProgressBar, SurfaceCard, Tag } from '@/components/shared';
import { useCouponEventText } from '@/hooks/admin/useCouponEventText';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CouponEvent } from '@/lib/api/admin';

const STATUS_TONES = { running: 'primary', completed: 'success', stopped: 'neutral' } as const;

export default function CouponEventCard({
  event,
  onStop,
}: {
  event: CouponEvent;
  onStop: () => void;
}) {
  const { t } = useTranslation();
  const { formatDateTime, getLocalizedText } = useFormatters();
  const { describeAudience, describeBenefit } = useCouponEventText();
  const hasRoomForIcon = !useIsCompactLayout();
  const { status, issuedCount, recipientCount } = event;
  const progressText =
    status === 'completed'
      ? t('admin.events.issued', { count: issuedCount })
      : t('admin.events.progress', { issuedCount, recipientCount });
  return (
    <SurfaceCard isPadded={false} className="px-4 pb-4 pt-1">
      <ListRow
        title={getLocalizedText(event, 'name')}
        subtitle={`${describeAudience(event)} · ${describeBenefit(event)}`}
        icon={hasRoomForIcon ? 'gift' : undefined}
        tone="reward"
        trailing={<Tag label={t(`admin.events.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <View className="gap-2.5">
        {status !== 'completed' && (
          <ProgressBar
            value={issuedCount}
            max={recipientCount}
            label={progressText}
            variant={status === 'running' ? 'reward' : 'secondary'}
          />
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="bodySmallStrong">{progressText}</AppText>
          <AppText variant="bodySmall" color="textMuted">
            {formatDateTime(event.createdAt)}
          </AppText>
        </View>
        {status === 'running' && (
          <Button
            label={t('admin.events.stop.action')}
            variant="neutral"
            size="small"
            onPress={onStop}
          />
        )}
      </View>
    </SurfaceCard>
  );
}
