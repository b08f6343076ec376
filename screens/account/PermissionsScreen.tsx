import { useTranslation } from 'react-i18next';

import PermissionList from '@/components/account/PermissionList';
import { Button, Screen, ScreenHeader } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';

export default function PermissionsScreen() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();

  return (
    <Screen
      header={<ScreenHeader title={t('account.permissions.title')} />}
      className="gap-4"
      footer={
        <Button label={t('account.openSettings')} variant="soft" onPress={system.openSettings} />
      }
    >
      <PermissionList />
    </Screen>
  );
}
