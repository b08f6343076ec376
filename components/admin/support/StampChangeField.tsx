import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Divider,
  FieldGroup,
  InlineNotice,
  StampGrid,
  Stepper,
  SurfaceCard,
  useBoundField,
} from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';

/** A form field for a signed number of stamps, with the stamp card as it would then look. */
export default function StampChangeField({ stampCount }: { stampCount: number }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField<number>();
  const total = stampCount + value;
  const couponCount = Math.floor(total / STAMPS_PER_COUPON);
  return (
    <FieldGroup label={t('admin.stamps.preview')} error={error}>
      <SurfaceCard className="gap-3.5">
        <StampGrid count={total % STAMPS_PER_COUPON} />
        <Divider />
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="grow">
            <AppText variant="bodyStrong">
              {t(value < 0 ? 'admin.stamps.remove' : 'admin.stamps.add', {
                count: Math.abs(value),
              })}
            </AppText>
            <AppText variant="bodySmall" color="textMuted">
              {t('admin.stamps.result', { before: stampCount, after: total % STAMPS_PER_COUPON })}
            </AppText>
          </View>
          <Stepper
            label={t('admin.member.stamps')}
            value={value}
            onChange={onChange}
            min={-stampCount}
            max={REQUEST_LIMITS.StampAdjustment.stampChange.max}
          />
        </View>
        {couponCount > 0 && (
          <InlineNotice
            tone="reward"
            icon="gift"
            message={t('admin.stamps.coupons', { count: couponCount })}
          />
        )}
      </SurfaceCard>
    </FieldGroup>
  );
}
