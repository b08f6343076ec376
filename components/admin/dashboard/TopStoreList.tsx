import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  EmptyStateView,
  ProgressBar,
  QueryView,
  type QueryState,
  RowGroup,
  ScalePressable,
} from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

type StoreSales = Schema<'StoreSales'>;

interface TopStoreRowProps {
  store: StoreSales;
  rank: number;
  maxAmount: number;
}

function TopStoreRow({ store, rank, maxAmount }: TopStoreRowProps) {
  const navigation = useNavigation();
  const { formatWon } = useFormatters();
  return (
    <ScalePressable
      onPress={() => navigation.navigate('AdminSettlement', { storeId: store.id })}
      className="min-h-14 flex-row items-center gap-3 py-3"
    >
      <AppText
        variant="numeralXs"
        color={rank === 1 ? 'primary' : 'textMuted'}
        className="min-w-5 text-center"
      >
        {rank}
      </AppText>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="bodyStrong" className="max-w-full">
            {store.name}
          </AppText>
          <AppText>{formatWon(store.salesAmount)}</AppText>
        </View>
        <View aria-hidden>
          <ProgressBar
            value={store.salesAmount}
            max={maxAmount}
            label={store.name}
            variant={rank === 1 ? 'primary' : 'secondary'}
          />
        </View>
      </View>
    </ScalePressable>
  );
}

export default function TopStoreList({ query }: { query: QueryState<StoreSales[]> }) {
  const { t } = useTranslation();
  return (
    <QueryView
      query={query}
      isStaleNoticeHidden
      empty={
        <EmptyStateView
          icon="map-pin"
          title={t('admin.reports.noSales')}
          message={t('admin.reports.noSalesMessage')}
        />
      }
    >
      {(stores) => (
        <RowGroup>
          {stores.map((store, index) => (
            <TopStoreRow
              key={store.id}
              store={store}
              rank={index + 1}
              maxAmount={stores[0]?.salesAmount ?? 0}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
