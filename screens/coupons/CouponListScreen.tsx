import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CouponListItem from '@/components/coupons/CouponListItem';
import CouponSheet from '@/components/coupons/CouponSheet';
import StampProgress from '@/components/coupons/StampProgress';
import {
  EmptyStateView,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
  SurfaceCard,
} from '@/components/shared';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import type { CouponTab } from '@/lib/api/coupons';
import type { RootScreenProps } from '@/types/navigation';

const SKELETON = [0, 1, 2].map((index) => (
  <Skeleton key={index} className="h-[124px] rounded-card" />
));

export default function CouponListScreen({ route, navigation }: RootScreenProps<'Coupons'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<CouponTab>('active');
  const activeQuery = useCoupons('active');
  const query = useCoupons(tab);
  // The sheet follows the list, so it closes when a store redeems its coupon.
  const openCoupon = activeQuery.data?.find(({ id }) => id === route.params?.couponId);
  const activeCount = activeQuery.data
    ? `${activeQuery.data.length}${activeQuery.hasNextPage ? '+' : ''}`
    : '';

  const empty =
    tab === 'active' ? (
      <EmptyStateView
        artwork="noCoupons"
        title={t('coupons.empty.title')}
        message={t('coupons.empty.message')}
        action={{
          label: t('coupons.empty.action'),
          onPress: () => navigation.popTo('MemberTabs', { screen: 'Order' }),
        }}
      />
    ) : (
      <EmptyStateView
        artwork="noCoupons"
        title={t('coupons.emptyPast.title')}
        message={t('coupons.emptyPast.message')}
      />
    );

  return (
    <ScreenFrame header={<ScreenHeader title={t('coupons.title')} />}>
      <View className="px-5 pb-1.5 pt-1">
        <SegmentedControl
          options={[
            { value: 'active', label: `${t('coupons.tabs.active')} ${activeCount}`.trim() },
            { value: 'past', label: t('coupons.tabs.past') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <PagedList
        key={tab}
        query={query}
        layout="cards"
        renderItem={(coupon) => (
          <CouponListItem
            coupon={coupon}
            onPress={() => navigation.setParams({ couponId: coupon.id })}
          />
        )}
        skeleton={SKELETON}
        empty={empty}
        footer={
          tab === 'active' &&
          query.data && (
            <SurfaceCard className="mt-1.5">
              <StampProgress />
            </SurfaceCard>
          )
        }
      />
      <CouponSheet
        coupon={openCoupon}
        onClose={() => navigation.setParams({ couponId: undefined })}
      />
    </ScreenFrame>
  );
}
