import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  EmptyStateView,
  PagedList,
  SectionHeader,
  TextButton,
  TextSpan,
} from '@/components/shared';
import type { StoreFinder } from '@/hooks/catalog/useStoreFinder';
import { sortByRegion } from '@/lib/catalog/storeLists';
import type { LocatedStore } from '@/lib/catalog/types';
import { formatNumber } from '@/lib/format';

import LocationNotice from '../LocationNotice';
import StoreCard, { StoreCardSkeletons } from '../StoreCard';
import { VIEW_SWITCH_CLEARANCE } from './ViewSwitch';

interface StoreListViewProps {
  finder: StoreFinder;
  onClearCriteria: () => void;
}

function NoStoresView({ finder, onClearCriteria }: StoreListViewProps) {
  const { t } = useTranslation();
  if (!finder.isNarrowed)
    return (
      <EmptyStateView
        title={t('catalog.finder.noStores')}
        message={t('catalog.finder.noStoresHint')}
      />
    );
  return (
    <EmptyStateView
      title={t('catalog.finder.noMatch')}
      message={t('catalog.finder.noMatchHint')}
      secondaryAction={{ label: t('catalog.finder.showAll'), onPress: onClearCriteria }}
    />
  );
}

export default function StoreListView({ finder, onClearCriteria }: StoreListViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRegionSortChosen, setIsRegionSortChosen] = useState(false);
  const { query, location, recentStoreIds, now } = finder;
  const isByRegion = isRegionSortChosen || !location.position;
  const stores = query.data && isRegionSortChosen ? sortByRegion(query.data) : query.data;

  function renderStore(store: LocatedStore, index: number) {
    const startsRegion = isByRegion && store.region !== stores?.[index - 1]?.region;
    return (
      <View className="gap-3">
        {startsRegion && <SectionHeader title={store.region} className={index > 0 ? 'mt-3' : ''} />}
        <StoreCard
          store={store}
          now={now}
          isRecent={recentStoreIds.includes(store.id)}
          onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
        />
      </View>
    );
  }

  const locationNotice = location.failure && (
    <LocationNotice
      failure={location.failure}
      message={t('catalog.location.byRegion')}
      onRetry={location.requestPosition}
    />
  );
  const title = location.position && stores && stores.length > 0 && (
    <View className="flex-row items-center gap-3">
      <AppText variant="heading2" role="heading" className="flex-1">
        {t('catalog.finder.stores')}{' '}
        <TextSpan color="primary">{formatNumber(stores.length)}</TextSpan>
      </AppText>
      <TextButton
        label={t(isByRegion ? 'catalog.finder.byRegion' : 'catalog.finder.byDistance')}
        color="textMuted"
        trailingIcon="repeat"
        className="-my-2"
        onPress={() => setIsRegionSortChosen(!isRegionSortChosen)}
      />
    </View>
  );

  return (
    <PagedList
      // A new result starts at its top.
      key={finder.criteriaKey}
      query={{ ...query, data: stores }}
      layout="cards"
      renderItem={renderStore}
      header={locationNotice || title}
      skeleton={<StoreCardSkeletons count={5} />}
      empty={<NoStoresView finder={finder} onClearCriteria={onClearCriteria} />}
      footer={<View style={{ height: VIEW_SWITCH_CLEARANCE - 24 }} />}
    />
  );
}
