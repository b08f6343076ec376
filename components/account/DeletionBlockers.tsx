import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import type { ResponseBody } from '@/lib/api/types';

type Blocker = ResponseBody<'GET /me/deletion'>['blockers'][number];

export default function DeletionBlockers({ blockers }: { blockers: Blocker[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The other blockers have no screen on which the member could resolve them.
  const screenOpeners: Partial<Record<Blocker, () => void>> = {
    open_order: () => navigation.navigate('OrderHistory'),
    unclaimed_gift: () => navigation.navigate('GiftList', { tab: 'sent' }),
  };

  return blockers.map((blocker) => {
    const onPress = screenOpeners[blocker];
    return (
      <InlineNotice
        key={blocker}
        tone="danger"
        message={t(`account.deletion.blockers.${blocker}`)}
        action={onPress && { label: t('account.deletion.viewBlocker'), onPress }}
      />
    );
  });
}
