import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, EmptyStateView } from '@/components/shared';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';

/** A deletion ends the session, so its result is reported on the sign-in screen. */
export default function DeletionOutcomeSheet() {
  const { t } = useTranslation();
  const outcome = usePreferencesStore((state) => state.deletionOutcome);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const closeSheet = () => updatePreferences({ deletionOutcome: null });
  const { title, message } = t(`account.deletion.outcome.${outcome ?? 'deleted'}`, {
    returnObjects: true,
  });

  return (
    <BottomSheet
      isOpen={outcome !== null}
      isHeaderHidden
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('common.confirm')} onPress={closeSheet} />}
    >
      <EmptyStateView icon="check" title={title} message={message} />
    </BottomSheet>
  );
}
