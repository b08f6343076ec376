import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import type { ResponseBody } from '@/lib/api/types';

type Blocker = ResponseBody<'GET /me/deletion'>['blockers'][number];

/** The screen on which the member can resolve a blocker. The others resolve by waiting. */
const BLOCKER_ROUTES: Partial<Record<Blocker, 'OrderHistory' | 'GiftList'>> = {
  open_order: 'OrderHistory',
  unclaimed_gift: 'GiftList',
};

export default function DeletionBlockers({ blockers }: { blockers: Blocker[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return blockers.map((blocker) => {
    const routeName = BLOCKER_ROUTES[blocker];
    return (
      <InlineNotice
        key={blocker}
        tone="danger"
        message={t(`account.deletion.blockers.${blocker}`)}
        action={
          routeName && {
            label: t('account.signUp.view'),
            onPress: () => navigation.navigate(routeName),
          }
        }
      />
    );
  });
}
