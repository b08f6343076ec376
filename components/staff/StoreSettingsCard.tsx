import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, RowGroup, SwitchRow } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useCardExclusionChange } from '@/hooks/staff/useConsoleStore';
import type { Schema } from '@/lib/api/types';
import { showToast } from '@/stores/toastStore';

import PauseSheet from './PauseSheet';

export default function StoreSettingsCard({ state }: { state: Schema<'StoreState'> }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [openOverlay, setOpenOverlay] = useState<'exclusion' | 'pause' | null>(null);
  const exclusion = useCardExclusionChange();
  const { pausedUntil } = state;
  const closeOverlay = () => setOpenOverlay(null);

  function changeExclusion(isExcluded: boolean) {
    exclusion.mutate(isExcluded, {
      onSuccess() {
        closeOverlay();
        showToast(
          isExcluded ? t('staff.cardAcceptance.stopped') : t('staff.cardAcceptance.started'),
        );
      },
    });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="credit-card"
          tone="secondary"
          title={t('staff.cardAcceptance.title')}
          subtitle={t('staff.cardAcceptance.subtitle')}
          isOn={!state.store.cardExcluded}
          isDisabled={exclusion.isPending}
          onChange={(isOn) => (isOn ? changeExclusion(false) : setOpenOverlay('exclusion'))}
        />
        <ListRow
          icon="pause"
          tone="reward"
          title={t('staff.pause.title')}
          subtitle={
            pausedUntil
              ? t('staff.pause.pausedUntil', { time: formatTime(pausedUntil) })
              : t('staff.pause.hint')
          }
          onPress={() => setOpenOverlay('pause')}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={openOverlay === 'exclusion'}
        icon="credit-card"
        title={t('staff.cardAcceptance.confirmTitle')}
        message={t('staff.cardAcceptance.confirmMessage')}
        confirmLabel={t('staff.cardAcceptance.confirm')}
        isDestructive
        isLoading={exclusion.isPending}
        onConfirm={() => changeExclusion(true)}
        onClose={closeOverlay}
      />
      <PauseSheet
        isOpen={openOverlay === 'pause'}
        onClose={closeOverlay}
        pausedUntil={pausedUntil}
      />
    </>
  );
}
