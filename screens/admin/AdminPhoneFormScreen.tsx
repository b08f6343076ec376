import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import SummaryBox from '@/components/admin/SummaryBox';
import MemberFormScreen from '@/components/admin/support/MemberFormScreen';
import { useConfirmedForm } from '@/components/admin/useConfirmedForm';
import { EditorTextField } from '@/components/editors/editorFields';
import { InlineNotice, KeyValueRow, QueryScreen } from '@/components/shared';
import { useMemberDetail, useReplacePhone } from '@/hooks/admin/useMembers';
import { useReturnToMember } from '@/hooks/admin/useReturnToMember';
import { useIdentifierField } from '@/hooks/signIn/useIdentifierField';
import type { MemberDetail } from '@/lib/api/admin';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { formatPhoneNumber } from '@/lib/format';
import type { RootScreenProps } from '@/types/navigation';

function PhoneForm({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user } = member;
  const replacePhone = useReplacePhone(user.id);
  const returnToMember = useReturnToMember(user.id);
  const phoneField = useIdentifierField('phone');
  const { form, values, dialogProps } = useConfirmedForm({ phone: '', reason: '' });
  return (
    <form.AppForm>
      <MemberFormScreen
        title={t('admin.phone.title')}
        member={member}
        footer={<form.SubmitButton label={t('admin.phone.submit')} hasErrorSummary />}
      >
        <InlineNotice tone="reward" icon="alert-triangle" message={t('admin.phone.warning')} />
        <form.AppField name="phone" validators={phoneField.validators}>
          {(field) => (
            <field.TextField
              {...phoneField.inputProps}
              label={t('admin.phone.newNumber')}
              autoComplete="off"
            />
          )}
        </form.AppField>
        <EditorTextField
          form={form}
          name="reason"
          label={t('admin.phone.reason')}
          hint={t('admin.form.reasonHint')}
          limits={REQUEST_LIMITS.PhoneReplacement.reason}
          multiline
        />
      </MemberFormScreen>
      <form.LeaveGuard />
      <RequestDialog
        {...dialogProps}
        icon="smartphone"
        isDestructive
        title={t('admin.phone.question', { name: user.nickname })}
        message={t('admin.phone.message')}
        confirmLabel={t('admin.form.change')}
        successMessage={t('admin.phone.done')}
        sendRequest={() => replacePhone.mutateAsync(values)}
        onSuccess={returnToMember}
      >
        <SummaryBox>
          {user.phone && (
            <KeyValueRow label={t('admin.form.before')} value={formatPhoneNumber(user.phone)} />
          )}
          <KeyValueRow label={t('admin.form.after')} value={values.phone} valueColor="primary" />
        </SummaryBox>
      </RequestDialog>
    </form.AppForm>
  );
}

export default function AdminPhoneFormScreen({ route }: RootScreenProps<'AdminPhoneForm'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('admin.phone.title')} query={useMemberDetail(route.params.userId)}>
      {(member) => <PhoneForm member={member} />}
    </QueryScreen>
  );
}
