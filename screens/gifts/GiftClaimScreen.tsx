import { useTranslation } from 'react-i18next';

import GiftClaimView from '@/components/gifts/GiftClaimView';
import { EmptyStateView, QueryView, Screen, ScreenHeader, Skeleton } from '@/components/shared';
import { useGiftPreview } from '@/hooks/gifts/useGifts';
import { hasErrorCode } from '@/lib/api/errors';
import type { RootScreenProps } from '@/types/navigation';

export default function GiftClaimScreen({ route, navigation }: RootScreenProps<'GiftClaim'>) {
  const { t } = useTranslation();
  const previewQuery = useGiftPreview(route.params.claimCode);

  if (previewQuery.data)
    return <GiftClaimView key={route.params.claimCode} preview={previewQuery.data} />;
  return (
    <Screen header={<ScreenHeader isClose />}>
      {hasErrorCode(previewQuery.error, 'NOT_FOUND') ? (
        <EmptyStateView
          title={t('gifts.claim.notFoundTitle')}
          message={t('gifts.claim.notFoundMessage')}
          action={{ label: t('gifts.claim.openList'), onPress: () => navigation.popTo('GiftList') }}
        />
      ) : (
        <QueryView
          query={previewQuery}
          skeleton={
            <>
              <Skeleton className="mt-6 h-16 w-1/2 self-center rounded-control" />
              <Skeleton className="my-6 h-52 rounded-card" />
              <Skeleton className="h-24 rounded-card" />
            </>
          }
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
