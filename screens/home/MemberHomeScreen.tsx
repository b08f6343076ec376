import { useIsFocused } from '@react-navigation/native';

import HomeGreeting from '@/components/home/HomeGreeting';
import HomeHeader from '@/components/home/HomeHeader';
import HomeShortcuts from '@/components/home/HomeShortcuts';
import HomeSkeleton from '@/components/home/HomeSkeleton';
import LastOrderCard from '@/components/home/LastOrderCard';
import MainCardPanel from '@/components/home/MainCardPanel';
import NoCardPanel from '@/components/home/NoCardPanel';
import NoticeBanner from '@/components/home/NoticeBanner';
import OpenOrderCard from '@/components/home/OpenOrderCard';
import RecommendedMenu from '@/components/home/RecommendedMenu';
import RewardSummaryCard from '@/components/home/RewardSummaryCard';
import WaitingGiftCard from '@/components/home/WaitingGiftCard';
import { NetworkStatusBanner, QueryView, Screen } from '@/components/shared';
import { useFallbackPollInterval, useIsOnline } from '@/hooks/app/useConnection';
import { useHome } from '@/hooks/home/useHome';

export default function MemberHomeScreen() {
  const isOnline = useIsOnline();
  const pollInterval = useFallbackPollInterval();
  const query = useHome(useIsFocused() && pollInterval);

  return (
    <Screen
      header={<HomeHeader unreadCount={query.data?.unreadNotificationCount ?? 0} />}
      onRefresh={query.refetch}
    >
      {isOnline || !query.data ? <HomeGreeting /> : <NetworkStatusBanner className="-mt-2" />}
      <QueryView query={query} skeleton={<HomeSkeleton />} isStaleNoticeHidden={!isOnline}>
        {(home) => (
          <>
            {home.openOrders.map((order) => (
              <OpenOrderCard key={order.id} order={order} />
            ))}

            {home.mainCard ? (
              <MainCardPanel
                card={home.mainCard}
                updatedAt={query.dataUpdatedAt}
                hasRefetchFailed={query.isError}
              />
            ) : (
              <NoCardPanel />
            )}
            <HomeShortcuts couponCount={home.couponCount} />
            <WaitingGiftCard gifts={home.waitingGifts} />
            <RewardSummaryCard user={home.user} />
            {home.lastOrder && <LastOrderCard order={home.lastOrder} />}
            <RecommendedMenu items={home.recommendations} />
            <NoticeBanner notices={home.featuredNotices} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
