import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SurfaceCard } from '@/components/shared';
import { useStartOrder } from '@/hooks/catalog/useStartOrder';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { listOrderModes } from '@/lib/catalog/storeLists';
import type { OrderMode } from '@/lib/catalog/types';

import StoreSummary, { type StoreSummaryProps } from '../StoreSummary';

interface StorePreviewCardProps extends StoreSummaryProps {
  /** How to order, if the store offers it. */
  preferredMode: OrderMode;
}

export default function StorePreviewCard({
  preferredMode,
  ...summaryProps
}: StorePreviewCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startOrder = useStartOrder();
  const shadowStyle = useShadowStyle('floating');
  const { store } = summaryProps;
  const modes = listOrderModes(store);
  const mode = modes.includes(preferredMode) ? preferredMode : modes[0];
  return (
    <SurfaceCard className="gap-3" style={shadowStyle}>
      <StoreSummary {...summaryProps} />
      <View className="flex-row gap-2">
        <Button
          label={t('catalog.store.details')}
          variant="neutral"
          size="small"
          className={mode ? '' : 'flex-1'}
          onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
        />
        {mode && (
          <Button
            label={t(
              mode === preferredMode ? 'catalog.store.orderHere' : `catalog.store.orderBy.${mode}`,
            )}
            size="small"
            className="flex-1"
            onPress={() => startOrder(store.id, mode)}
          />
        )}
      </View>
    </SurfaceCard>
  );
}
