import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CouponEvent } from '@/lib/api/admin';

import { useMemberName } from './useMemberName';

export function useCouponEventText() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getMemberName = useMemberName();
  return {
    describeBenefit({ kind, value }: Pick<CouponEvent, 'kind' | 'value'>): string {
      if (kind === 'free_drink' && value === 0) return t('admin.events.benefits.uncappedDrink');
      return t(`admin.events.benefits.${kind}`, { amount: formatWon(value) });
    },
    describeAudience({
      audience,
      level,
      memberNickname,
    }: Pick<CouponEvent, 'audience' | 'level' | 'memberNickname'>): string {
      if (audience === 'member') return getMemberName(memberNickname ?? '');
      return audience === 'level'
        ? t('admin.events.levelMembers', { level })
        : t('admin.events.audiences.all');
    },
  };
}
