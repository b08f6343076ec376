import { useTranslation } from 'react-i18next';

import { Button, InlineNotice } from '@/components/shared';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import type { Store } from '@/lib/catalog/types';

import StoreClosedNotice from '../StoreClosedNotice';

interface StoreConfirmationProps {
  store: Store;
  onConfirm: () => Promise<void>;
}

/** The button that confirms the store, under what the member must know about it first. */
export default function StoreConfirmation({ store, onConfirm }: StoreConfirmationProps) {
  const { t } = useTranslation();
  const state = useStoreState(store.id).data;
  const isClosed = state?.isTakingOrders === false;
  return (
    <>
      <StoreClosedNotice state={state} />
      {store.cardExcluded && (
        <InlineNotice icon="slash" message={t('catalog.store.cardExcludedHint')} />
      )}
      <Button
        label={t(isClosed ? 'catalog.setup.browse' : 'catalog.setup.confirm', { name: store.name })}
        variant={isClosed ? 'soft' : 'primary'}
        onPress={onConfirm}
      />
    </>
  );
}
