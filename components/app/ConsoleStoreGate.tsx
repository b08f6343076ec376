import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView, Screen } from '@/components/shared';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';

/** Draws a store's tab once a store is chosen, and resets the tab when the store changes. */
export default function ConsoleStoreGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeId = useStaffStoreId();

  if (storeId) return <Fragment key={storeId}>{children}</Fragment>;
  return (
    <Screen>
      <EmptyStateView
        artwork="store"
        title={t('account.console.noStoreTitle')}
        message={t('account.console.noStoreMessage')}
        action={{
          label: t('account.console.chooseStore'),
          onPress: () => navigation.navigate('ConsoleStorePicker'),
        }}
      />
    </Screen>
  );
}
