import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineNotice, ScreenFooter } from '@/components/shared';
import { useOperatorFreeze } from '@/hooks/admin/useSupportCards';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import type { SupportCardDetail } from '@/lib/api/admin';

import RequestDialog from '../RequestDialog';

type FreezeAction = 'freeze' | 'unfreeze';

/** A card that its owner froze offers both actions: lifting that freeze, or locking it in. */
export default function CardFreezeFooter({
  detail: { card, owner },
}: {
  detail: SupportCardDetail;
}) {
  const { t } = useTranslation();
  const operatorFreeze = useOperatorFreeze(card.id);
  const isOwnCard = useCurrentUser().id === owner?.id;
  const [action, setAction] = useState<FreezeAction | null>(null);
  const dialogAction = action ?? 'freeze';
  if (card.status === 'closed' || card.status === 'gifted_pending') return null;
  return (
    <ScreenFooter>
      {isOwnCard && <InlineNotice message={t('admin.member.ownAccount')} />}
      {!isOwnCard && card.status === 'frozen' && (
        <Button
          label={t('admin.card.unfreeze.action')}
          icon="unlock"
          onPress={() => setAction('unfreeze')}
        />
      )}
      {!isOwnCard && !card.isFrozenByOperator && (
        <Button
          label={t('admin.card.freeze.action')}
          icon="lock"
          variant="dangerSoft"
          onPress={() => setAction('freeze')}
        />
      )}
      <RequestDialog
        isOpen={action !== null}
        onClose={() => setAction(null)}
        icon={dialogAction === 'freeze' ? 'lock' : 'unlock'}
        isDestructive={dialogAction === 'freeze'}
        title={t(`admin.card.${dialogAction}.title`)}
        message={t(`admin.card.${dialogAction}.message`)}
        confirmLabel={t(`admin.card.${dialogAction}.confirm`)}
        successMessage={t(`admin.card.${dialogAction}.done`)}
        sendRequest={() => operatorFreeze.mutateAsync(dialogAction)}
      />
    </ScreenFooter>
  );
}
