import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineNotice, LabeledRowGroup, ListRow } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import type { MemberDetail } from '@/lib/api/admin';

export default function MemberActions({ user }: Pick<MemberDetail, 'user'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelf = useCurrentUser().id === user.id;
  const userId = user.id;
  if (user.status !== 'active') return <InlineNotice message={t('admin.member.inactive')} />;
  return (
    <>
      <LabeledRowGroup label={t('admin.member.actions')}>
        <ListRow
          title={t('admin.stamps.title')}
          icon="award"
          tone="reward"
          isDisabled={isSelf}
          onPress={() => navigation.navigate('AdminStampForm', { userId })}
        />
        <ListRow
          title={t('admin.events.send')}
          icon="gift"
          tone="primary"
          isDisabled={isSelf}
          onPress={() =>
            navigation.navigate('AdminCouponEventForm', {
              member: { id: userId, name: user.nickname },
            })
          }
        />
        <ListRow
          title={t('admin.phone.title')}
          icon="smartphone"
          tone="secondary"
          isDisabled={isSelf}
          onPress={() => navigation.navigate('AdminPhoneForm', { userId })}
        />
        <ListRow
          title={t('admin.role.title')}
          icon="shield"
          tone="success"
          value={t(`admin.roles.${user.role}`)}
          onPress={() => navigation.navigate('AdminRoleForm', { userId })}
        />
      </LabeledRowGroup>
      {isSelf && <InlineNotice message={t('admin.member.ownAccount')} />}
    </>
  );
}
