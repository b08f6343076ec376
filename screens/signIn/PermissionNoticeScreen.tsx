import { useTranslation } from 'react-i18next';

import PermissionList from '@/components/account/PermissionList';
import { AppText, Button, Screen } from '@/components/shared';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';

/** Shown once, at the first start. It requests nothing: each feature asks when it is first used. */
export default function PermissionNoticeScreen() {
  const { t } = useTranslation();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  return (
    <Screen
      className="gap-4"
      footer={
        <Button
          label={t('account.permissions.continue')}
          onPress={() => updatePreferences({ hasSeenPermissionNotice: true })}
        />
      }
    >
      <AppText variant="heading1" role="heading" className="mt-5">
        {t('account.permissions.noticeTitle')}
      </AppText>
      <PermissionList />
    </Screen>
  );
}
