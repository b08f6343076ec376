import { useTranslation } from 'react-i18next';

import { InlineNotice, RowGroup, SwitchRow } from '@/components/shared';
import {
  useAreBiometricsAvailable,
  useNotificationPermission,
} from '@/hooks/account/useDeviceStatus';
import { useUpdateProfile } from '@/hooks/account/useProfile';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import type { RequestBody } from '@/lib/api/types';
import { showToast } from '@/stores/toastStore';

/** The switches of the biometric lock and of order notifications. */
export default function DeviceSettingRows() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { biometrics, notifications, system } = useDeviceServices();
  const user = useCurrentUser();
  const areBiometricsAvailable = useAreBiometricsAvailable();
  const notificationPermission = useNotificationPermission();
  const update = useUpdateProfile();
  const settings = { ...user, ...(update.isPending && update.variables) };

  function saveSettings(changes: RequestBody<'PATCH /me'>) {
    update.mutate(changes, { onError: (error) => showToast(getErrorMessage(error), 'error') });
  }

  // The prompt proves that the member can open the lock, or that it is they who remove it.
  async function changeLock(biometricLock: boolean) {
    const isVerified = await biometrics
      .authenticate(t('account.lock.changePrompt'))
      .catch(() => false);
    if (isVerified) saveSettings({ biometricLock });
    else showToast(t('account.lock.notVerified'), 'error');
  }

  async function changeNotifications(notificationsEnabled: boolean) {
    saveSettings({ notificationsEnabled });
    if (!notificationsEnabled) return;
    await notifications.requestPermission();
    await notificationPermission.refetch();
  }

  return (
    <>
      <RowGroup>
        {/* A lock that is on stays visible after biometrics are removed, so that it can be turned off. */}
        {(areBiometricsAvailable || user.biometricLock) && (
          <SwitchRow
            icon="lock"
            title={t('account.myPage.lock')}
            isOn={settings.biometricLock}
            onChange={changeLock}
          />
        )}
        <SwitchRow
          icon="bell"
          title={t('account.myPage.notifications')}
          isOn={settings.notificationsEnabled}
          onChange={changeNotifications}
        />
      </RowGroup>
      {user.notificationsEnabled && notificationPermission.data === 'denied' && (
        <InlineNotice
          icon="bell-off"
          message={t('account.myPage.notificationsDenied')}
          action={{ label: t('account.openSettings'), onPress: system.openSettings }}
        />
      )}
    </>
  );
}
