import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import SummaryBox from '@/components/admin/SummaryBox';
import MemberFormScreen from '@/components/admin/support/MemberFormScreen';
import QueryScreen from '@/components/cards/QueryScreen';
import { InlineNotice, KeyValueRow, useAppForm } from '@/components/shared';
import { useMemberDetail, useReplacePhone } from '@/hooks/admin/useMembers';
import { MAX_REASON_LENGTH, useRequiredTextField } from '@/hooks/admin/useRequiredTextField';
import { useReturnToMember } from '@/hooks/admin/useReturnToMember';
import { useIdentifierField } from '@/hooks/signIn/useIdentifierField';
import type { MemberDetail } from '@/lib/api/admin';
import { formatPhoneNumber } from '@/lib/format';
import type { RootScreenProps } from '@/types/navigation';

function PhoneForm({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user } = member;
  const replacePhone = useReplacePhone(user.id);
  const returnToMember = useReturnToMember(user.id);
  const phoneField = useIdentifierField('phone');
  const reasonField = useRequiredTextField(t('admin.phone.reason'), MAX_REASON_LENGTH);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useAppForm({
    defaultValues: { phone: '', reason: '' },
    onSubmit: () => setIsConfirming(true),
  });
  const replacement = useStore(form.store, (state) => state.values);
  return (
    <form.AppForm>
      <MemberFormScreen
        title={t('admin.phone.title')}
        member={member}
        footer={<form.SubmitButton label={t('admin.phone.submit')} />}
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
        <form.AppField name="reason" validators={reasonField.validators}>
          {(field) => (
            <field.TextField
              {...reasonField.inputProps}
              hint={t('admin.form.reasonHint')}
              multiline
            />
          )}
        </form.AppField>
      </MemberFormScreen>
      <form.LeaveGuard />
      <RequestDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="smartphone"
        isDestructive
        title={t('admin.phone.question', { name: user.nickname })}
        message={t('admin.phone.message')}
        confirmLabel={t('admin.form.change')}
        successMessage={t('admin.phone.done')}
        sendRequest={() => replacePhone.mutateAsync(replacement)}
        onSuccess={returnToMember}
      >
        <SummaryBox>
          {user.phone && (
            <KeyValueRow label={t('admin.form.before')} value={formatPhoneNumber(user.phone)} />
          )}
          <KeyValueRow
            label={t('admin.form.after')}
            value={replacement.phone}
            valueColor="primary"
          />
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
