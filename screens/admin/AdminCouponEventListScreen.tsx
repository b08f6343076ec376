import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CouponEventCard from '@/components/admin/issuing/CouponEventCard';
import RequestDialog from '@/components/admin/RequestDialog';
import {
  EmptyStateView,
  IconButton,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import { useCouponEvents, useStopCouponEvent } from '@/hooks/admin/useCouponEvents';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminCouponEventListScreen({
  navigation,
}: RootScreenProps<'AdminCouponEventList'>) {
  const { t } = useTranslation();
  const eventsQuery = useCouponEvents();
  const stopEvent = useStopCouponEvent();
  const [stoppingId, setStoppingId] = useState('');
  const sendAction = {
    label: t('admin.events.send'),
    onPress: () => navigation.navigate('AdminCouponEventForm'),
  };
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('admin.menu.rows.AdminCouponEventList')}
          actions={<IconButton icon="plus" {...sendAction} />}
        />
      }
    >
      <PagedList
        layout="cards"
        query={eventsQuery}
        renderItem={(event) => (
          <CouponEventCard event={event} onStop={() => setStoppingId(event.id)} />
        )}
        empty={
          <EmptyStateView
            artwork="noCoupons"
            title={t('admin.events.empty')}
            message={t('admin.events.emptyMessage')}
            action={sendAction}
          />
        }
      />
      <RequestDialog
        isOpen={stoppingId !== ''}
        onClose={() => setStoppingId('')}
        icon="pause-circle"
        isDestructive
        title={t('admin.events.stop.title')}
        message={t('admin.events.stop.message')}
        confirmLabel={t('admin.events.stop.confirm')}
        successMessage={t('admin.events.stop.done')}
        sendRequest={() => stopEvent.mutateAsync(stoppingId)}
      />
    </ScreenFrame>
  );
}
