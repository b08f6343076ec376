import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useConsoleStore } from '@/hooks/staff/useConsoleStore';

interface ConsoleHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a store's tab. An operator presses the store's name to choose another. */
export default function ConsoleHeader({ title, actions }: ConsoleHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOperator = useCurrentUser().role === 'operator';
  const storeName = useConsoleStore().data?.store.name;
  return (
    <TabHeader
      title={title}
      eyebrow={storeName ?? t('staff.console')}
      onEyebrowPress={isOperator ? () => navigation.navigate('ConsoleStorePicker') : undefined}
      actions={actions}
    />
  );
}
