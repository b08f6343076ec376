import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChoiceChips, InlineNotice } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { usePauseChange } from '@/hooks/staff/useConsoleStore';
import { showToast } from '@/stores/toastStore';

const PAUSE_MINUTES = [10, 20, 30, 60];
const DEFAULT_PAUSE_MINUTES = 20;

interface PauseSheetProps {
  isOpen: boolean;
  onClose: () => void;
  pausedUntil: string | null;
}

export default function PauseSheet({ isOpen, onClose, pausedUntil }: PauseSheetProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [minutes, setMinutes] = useState(DEFAULT_PAUSE_MINUTES);
  const { mutate, isPending, variables } = usePauseChange();

  function changePause(pauseMinutes: number | null) {
    mutate(pauseMinutes, {
      onSuccess(state) {
        onClose();
        showToast(
          state.pausedUntil
            ? t('staff.pause.pausedUntil', { time: formatTime(state.pausedUntil) })
            : t('staff.pause.resumed'),
        );
      },
    });
  }

  const footer = (
    <>
      <Button
        label={t('staff.pause.confirm', { minutes })}
        icon="pause"
        variant={pausedUntil ? 'soft' : 'primary'}
        isLoading={isPending && variables !== null}
        onPress={() => changePause(minutes)}
      />
      {pausedUntil && (
        <Button
          label={t('staff.pause.resume')}
          icon="play"
          isLoading={isPending && variables === null}
          onPress={() => changePause(null)}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('staff.pause.title')}
      subtitle={t('staff.pause.subtitle')}
      footer={footer}
    >
      {pausedUntil && (
        <InlineNotice
          tone="reward"
          icon="clock"
          message={t('staff.pause.pausedUntil', { time: formatTime(pausedUntil) })}
        />
      )}
      <ChoiceChips
        accessibilityLabel={t('staff.pause.duration')}
        options={PAUSE_MINUTES.map((value) => ({
          value,
          label: t('staff.minutes', { minutes: value }),
        }))}
        value={minutes}
        onChange={setMinutes}
      />
    </BottomSheet>
  );
}
