import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CancelGiftDialog from '@/components/gifts/CancelGiftDialog';
import GiftListCard from '@/components/gifts/GiftListCard';
import {
  Button,
  EmptyStateView,
  PagedList,
  ScreenFooter,
  ScreenFrame,
  ScreenHeader,
  SegmentedControl,
} from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useGiftList } from '@/hooks/gifts/useGifts';
import type { Gift } from '@/lib/api/gifts';
import type { RootScreenProps } from '@/types/navigation';
import type { GiftListTab } from '@/types/navigation/gifts';

const TABS: GiftListTab[] = ['received', 'sent'];

export default function GiftListScreen({ route, navigation }: RootScreenProps<'GiftList'>) {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const tab = route.params?.tab ?? 'received';
  const giftsQuery = useGiftList(tab);
  const [giftToCancel, setGiftToCancel] = useState<Gift | null>(null);
  const addPhoneAction = {
    label: t('gifts.claim.addPhone'),
    onPress: () => navigation.navigate('ChangeIdentifier', { kind: 'phone' }),
  };

  return (
    <ScreenFrame header={<ScreenHeader title={t('gifts.list.title')} />}>
      <PagedList
        layout="cards"
        query={giftsQuery}
        header={
          <SegmentedControl
            accessibilityLabel={t('gifts.list.title')}
            options={TABS.map((value) => ({ value, label: t(`gifts.list.${value}.tab`) }))}
            value={tab}
            onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
          />
        }
        renderItem={(gift) => <GiftListCard gift={gift} tab={tab} onCancel={setGiftToCancel} />}
        empty={
          <EmptyStateView
            artwork="noCards"
            title={t(`gifts.list.${tab}.emptyTitle`)}
            message={t(`gifts.list.${tab}.emptyMessage`)}
            secondaryAction={tab === 'received' && !phone ? addPhoneAction : undefined}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="gift"
          label={t('gifts.compose.title')}
          onPress={() => navigation.navigate('GiftCompose')}
        />
      </ScreenFooter>
      <CancelGiftDialog gift={giftToCancel} onClose={() => setGiftToCancel(null)} />
    </ScreenFrame>
  );
}
