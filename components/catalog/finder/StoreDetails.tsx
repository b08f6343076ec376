import { useTranslation } from 'react-i18next';

import { InlineNotice, ListRow, RowGroup, SectionHeader, SurfaceCard } from '@/components/shared';
import { useDevicePosition } from '@/hooks/catalog/useDevicePosition';
import { useMapViewport } from '@/hooks/catalog/useMapViewport';
import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { STATUS_REFRESH_INTERVAL_MS } from '@/lib/catalog/hours';
import { locateStore } from '@/lib/catalog/storeLists';
import type { Store, StoreState } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format';

import CallStoreRow from '../CallStoreRow';
import StoreClosedNotice from '../StoreClosedNotice';
import StoreMap from '../StoreMap';
import StoreSummary from '../StoreSummary';
import WeeklyHoursCard from './WeeklyHoursCard';

const STREET_ZOOM = 15;

interface StoreDetailsProps {
  store: Store;
  /** Undefined while loading or offline. */
  state: StoreState | undefined;
}

export default function StoreDetails({ store, state }: StoreDetailsProps) {
  const { t } = useTranslation();
  const { position } = useDevicePosition();
  const { viewport } = useMapViewport({ center: store, zoom: STREET_ZOOM });
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);

  return (
    <>
      <StoreMap
        viewport={viewport}
        selectedStore={store}
        devicePosition={position}
        className="h-52 rounded-card"
      />
      <SurfaceCard>
        <StoreSummary store={locateStore(store, position)} now={now} hasFullText />
      </SurfaceCard>
      <StoreClosedNotice state={state} />
      {store.cardExcluded && (
        <InlineNotice icon="slash" message={t('catalog.store.cardExcludedHint')} />
      )}
      <RowGroup>
        <CallStoreRow phone={store.phone} />
        {store.deliveryRadiusM > 0 && (
          <ListRow
            icon="truck"
            tone="secondary"
            title={t('catalog.store.deliveryRadius')}
            subtitle={formatDistance(store.deliveryRadiusM)}
          />
        )}
      </RowGroup>
      <SectionHeader title={t('catalog.hours.title')} />
      <WeeklyHoursCard store={store} now={now} />
    </>
  );
}
