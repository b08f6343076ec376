import { useTranslation } from 'react-i18next';

import ItemOptionsForm from '@/components/catalog/menu/ItemOptionsForm';
import { EmptyStateView, QueryView, Screen, ScreenHeader } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import { type CartLine, getLineId } from '@/lib/catalog/cartLines';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

export default function ItemOptionsScreen({ route, navigation }: RootScreenProps<'ItemOptions'>) {
  const { t } = useTranslation();
  const { menuItemId, lineId } = route.params;
  const { storeId, lines, addLine, replaceLine } = useCartStore((state) => state);
  const menuQuery = useMenu();
  const item = menuQuery.data?.find(({ id }) => id === menuItemId);
  const isSoldOut = useStoreState(storeId).data?.soldOutItemIds.includes(menuItemId) ?? false;

  function handleSubmit(line: CartLine) {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    if (!(lineId ? replaceLine(lineId, line) : addLine(line)))
      return showToast(t('catalog.cart.limit'), 'error');
    playHaptic('success');
    const isOpenedFromTab = navigation.getState().routes.at(-2)?.name === 'MemberTabs';
    if (!isOpenedFromTab) navigation.goBack();
    else if (storeId) navigation.replace('Menu');
    else navigation.replace('OrderSetup');
  }

  if (item) {
    const editedLine = lines.find((line) => getLineId(line) === lineId);
    return (
      <ItemOptionsForm
        item={item}
        isSoldOut={isSoldOut}
        editedLine={editedLine}
        onSubmit={handleSubmit}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryView query={menuQuery}>
        {() => (
          <EmptyStateView
            title={t('catalog.item.discontinued')}
            message={t('catalog.item.discontinuedHint')}
            secondaryAction={{
              label: t('catalog.item.showMenu'),
              onPress: () => navigation.popTo('Menu'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
