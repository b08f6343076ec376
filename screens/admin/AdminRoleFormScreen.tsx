import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RequestDialog from '@/components/admin/RequestDialog';
import StoreField from '@/components/admin/StoreField';
import MemberFormScreen from '@/components/admin/support/MemberFormScreen';
import { useConfirmedForm } from '@/components/admin/useConfirmedForm';
import { InlineNotice, QueryScreen, RadioRow, RowGroup, useBoundField } from '@/components/shared';
import { useAssignRole, useMemberDetail } from '@/hooks/admin/useMembers';
import { useReturnToMember } from '@/hooks/admin/useReturnToMember';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useStores } from '@/hooks/catalog/useStores';
import type { MemberDetail, RoleAssignment } from '@/lib/api/admin';
import type { RootScreenProps } from '@/types/navigation';

const ROLES = [
  { role: 'member', icon: 'user', tone: 'neutral' },
  { role: 'staff', icon: 'coffee', tone: 'secondary' },
  { role: 'operator', icon: 'shield', tone: 'primary' },
] as const;

function RoleField() {
  const { t } = useTranslation();
  const { value, onChange } = useBoundField<RoleAssignment['role']>();
  return (
    <View role="radiogroup" aria-label={t('admin.role.title')}>
      <RowGroup>
        {ROLES.map(({ role, ...appearance }) => (
          <RadioRow
            key={role}
            {...appearance}
            title={t(`admin.roles.${role}`)}
            subtitle={t(`admin.role.descriptions.${role}`)}
            isSelected={role === value}
            onSelect={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function RoleForm({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user } = member;
  const assignRole = useAssignRole(user.id);
  const returnToMember = useReturnToMember(user.id);
  const isSelf = useCurrentUser().id === user.id;
  const { form, values, dialogProps } = useConfirmedForm({
    role: user.role,
    storeId: user.storeId,
  });
  const { role, storeId } = values;
  const storeName = useStores().data?.find(({ id }) => id === storeId)?.name;
  const assignment = { role, storeId: role === 'staff' ? storeId : null };
  const isUnchanged = role === user.role && assignment.storeId === user.storeId;
  return (
    <form.AppForm>
      <MemberFormScreen
        title={t('admin.role.title')}
        member={member}
        footer={
          <form.SubmitButton
            label={t('admin.role.submit')}
            hasErrorSummary
            isDisabled={isUnchanged}
          />
        }
      >
        <form.AppField name="role">{() => <RoleField />}</form.AppField>
        {role === 'staff' && (
          <form.AppField
            name="storeId"
            validators={{
              onSubmit: ({ value }) => (value ? undefined : t('admin.role.storeRequired')),
            }}
          >
            {() => <StoreField />}
          </form.AppField>
        )}
      </MemberFormScreen>
      <form.LeaveGuard />
      <RequestDialog
        {...dialogProps}
        icon="shield"
        title={t(`admin.role.questions.${role}`, { name: user.nickname, storeName })}
        message={`${t(`admin.role.descriptions.${role}`)} ${t('admin.role.immediate')}`}
        confirmLabel={t('admin.form.change')}
        successMessage={t('admin.role.done')}
        sendRequest={() => assignRole.mutateAsync(assignment)}
        onSuccess={returnToMember}
      >
        {isSelf && (
          <InlineNotice tone="reward" icon="alert-triangle" message={t('admin.role.ownRole')} />
        )}
      </RequestDialog>
    </form.AppForm>
  );
}

export default function AdminRoleFormScreen({ route }: RootScreenProps<'AdminRoleForm'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('admin.role.title')} query={useMemberDetail(route.params.userId)}>
      {(member) => <RoleForm member={member} />}
    </QueryScreen>
  );
}
