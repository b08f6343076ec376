import { useTranslation } from 'react-i18next';

import { AppText, CouponCard, Tag } from '@/components/shared';
import { useCouponTerms } from '@/hooks/coupons/useCouponTerms';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Coupon } from '@/lib/api/coupons';
import { countDaysUntil } from '@/lib/format';

const EXPIRY_WARNING_DAY_COUNT = 3;

interface CouponListItemProps {
  coupon: Coupon;
  onPress: () => void;
}

function CouponStatus({ coupon }: { coupon: Coupon }) {
  const { t } = useTranslation();
  if (coupon.status !== 'active')
    return <Tag label={t(`coupons.status.${coupon.status}`)} tone="inverse" />;
  const dayCount = countDaysUntil(coupon.expiresAt);
  return (
    <AppText
      variant="bodySmallStrong"
      color={dayCount <= EXPIRY_WARNING_DAY_COUNT ? 'danger' : 'textMuted'}
    >
      {dayCount > 0 ? t('coupons.daysLeft', { count: dayCount }) : t('coupons.lastDay')}
    </AppText>
  );
}

export default function CouponListItem({ coupon, onPress }: CouponListItemProps) {
  const { t } = useTranslation();
  const { formatDate, formatFullDate, getLocalizedText } = useFormatters();
  const terms = useCouponTerms(coupon);
  const isActive = coupon.status === 'active';

  function getDescription(): string {
    if (isActive)
      return `${t('coupons.validUntil', { date: formatDate(coupon.expiresAt) })} · ${terms}`;
    if (coupon.status === 'used' && coupon.usedAt)
      return t('coupons.usedOn', { date: formatFullDate(coupon.usedAt) });
    return t('coupons.validUntil', { date: formatFullDate(coupon.expiresAt) });
  }

  return (
    <CouponCard
      kind={coupon.kind}
      value={coupon.value}
      source={coupon.source}
      title={getLocalizedText(coupon, 'name')}
      description={getDescription()}
      status={<CouponStatus coupon={coupon} />}
      actionLabel={isActive ? t('coupons.showBarcode') : undefined}
      isInactive={!isActive}
      onPress={isActive ? onPress : undefined}
    />
  );
}
