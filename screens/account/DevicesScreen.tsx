import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  InlineNotice,
  ListRow,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  Tag,
} from '@/components/shared';
import { useDeviceSessions, useRevokeSession } from '@/hooks/account/useDeviceSessions';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

type DeviceSession = Schema<'DeviceSession'>;

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const sessions = useDeviceSessions();
  const revocation = useRevokeSession();
  const [selectedSession, setSelectedSession] = useState<DeviceSession>();
  const getName = (session?: DeviceSession) => session?.deviceName ?? t('account.devices.unnamed');

  function closeDialog() {
    setSelectedSession(undefined);
    revocation.reset();
  }

  function renderSession(session: DeviceSession) {
    const trailing = session.isCurrent ? (
      <Tag tone="success" label={t('account.devices.current')} />
    ) : (
      <Button
        label={t('account.signOut.action')}
        accessibilityLabel={t('account.devices.signOutDevice', { name: getName(session) })}
        variant="outline"
        size="pill"
        onPress={() => setSelectedSession(session)}
      />
    );
    const subtitle = t('account.devices.lastUsed', { age: formatRelativeAge(session.lastUsedAt) });
    return (
      <ListRow icon="smartphone" title={getName(session)} subtitle={subtitle} trailing={trailing} />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.devices.title')} />}>
      <PagedList
        query={sessions}
        header={<InlineNotice icon="shield" message={t('account.devices.hint')} />}
        renderItem={renderSession}
        empty={null}
      />
      <ConfirmDialog
        isOpen={selectedSession !== undefined}
        isDestructive
        icon="log-out"
        title={t('account.devices.confirmTitle')}
        message={t('account.devices.confirmMessage', { name: getName(selectedSession) })}
        confirmLabel={t('account.signOut.action')}
        isLoading={revocation.isPending}
        onConfirm={() =>
          selectedSession && revocation.mutate(selectedSession.id, { onSuccess: closeDialog })
        }
        onClose={closeDialog}
      >
        <ErrorNotice error={revocation.error} />
      </ConfirmDialog>
    </ScreenFrame>
  );
}
