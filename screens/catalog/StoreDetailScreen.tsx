import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import StoreDetails from '@/components/catalog/finder/StoreDetails';
import { StoreCardSkeletons } from '@/components/catalog/StoreCard';
import { Button, QueryView, Screen, ScreenHeader, Skeleton } from '@/components/shared';
import { useStartOrder } from '@/hooks/catalog/useStartOrder';
import { useStores } from '@/hooks/catalog/useStores';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import { listOrderModes } from '@/lib/catalog/storeLists';
import type { RootScreenProps } from '@/types/navigation';

export default function StoreDetailScreen({ route }: RootScreenProps<'StoreDetail'>) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const startOrder = useStartOrder();
  const { data: state, error, refetch } = useStoreState(storeId);
  // The list's copy shows at once, and offline.
  const listedStore = useStores().data?.find(({ id }) => id === storeId);
  const store = state?.store ?? listedStore;
  const [mainMode, ...otherModes] = store ? listOrderModes(store) : [];

  const footer = mainMode && (
    <>
      {otherModes.length > 0 && (
        <View className="flex-row gap-2.5">
          {otherModes.map((mode) => (
            <Button
              key={mode}
              label={t(`orders.mode.${mode}`)}
              accessibilityLabel={t(`catalog.store.orderBy.${mode}`)}
              variant="soft"
              size="small"
              className="flex-1"
              onPress={() => startOrder(storeId, mode)}
            />
          ))}
        </View>
      )}
      <Button
        label={t(`catalog.store.orderBy.${mainMode}`)}
        onPress={() => startOrder(storeId, mainMode)}
      />
    </>
  );
  const skeleton = (
    <View className="gap-3.5">
      <Skeleton className="h-52 rounded-card" />
      <StoreCardSkeletons count={1} />
    </View>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('catalog.store.details')} />}
      footer={footer}
      onRefresh={refetch}
    >
      <QueryView query={{ data: store, error, refetch }} skeleton={skeleton}>
        {(loadedStore) => <StoreDetails store={loadedStore} state={state} />}
      </QueryView>
    </Screen>
  );
}
