import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import MemberFormScreen from '@/components/admin/support/MemberFormScreen';
import StampChangeField from '@/components/admin/support/StampChangeField';
import QueryScreen from '@/components/cards/QueryScreen';
import { useAppForm } from '@/components/shared';
import { useAdjustStamps, useMemberDetail } from '@/hooks/admin/useMembers';
import { MAX_REASON_LENGTH, useRequiredTextField } from '@/hooks/admin/useRequiredTextField';
import { useReturnToMember } from '@/hooks/admin/useReturnToMember';
import type { MemberDetail } from '@/lib/api/admin';
import type { RootScreenProps } from '@/types/navigation';

function StampForm({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user } = member;
  const adjustStamps = useAdjustStamps(user.id);
  const returnToMember = useReturnToMember(user.id);
  const reasonField = useRequiredTextField(t('admin.form.reason'), MAX_REASON_LENGTH);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useAppForm({
    defaultValues: { stampChange: 1, reason: '' },
    onSubmit: () => setIsConfirming(true),
  });
  const adjustment = useStore(form.store, (state) => state.values);
  const questionKey =
    adjustment.stampChange < 0 ? 'admin.stamps.removeQuestion' : 'admin.stamps.addQuestion';
  return (
    <form.AppForm>
      <MemberFormScreen
        title={t('admin.stamps.title')}
        member={member}
        footer={<form.SubmitButton label={t('admin.stamps.submit')} />}
      >
        <form.AppField
          name="stampChange"
          validators={{ onSubmit: ({ value }) => (value ? undefined : t('admin.stamps.zero')) }}
        >
          {() => <StampChangeField stampCount={user.stampCount} />}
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
        icon="award"
        title={t(questionKey, { count: Math.abs(adjustment.stampChange) })}
        message={t('admin.stamps.message', { name: user.nickname })}
        confirmLabel={t('admin.stamps.confirm')}
        successMessage={t('admin.stamps.done')}
        sendRequest={() => adjustStamps.mutateAsync(adjustment)}
        onSuccess={returnToMember}
      />
    </form.AppForm>
  );
}

export default function AdminStampFormScreen({ route }: RootScreenProps<'AdminStampForm'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('admin.stamps.title')} query={useMemberDetail(route.params.userId)}>
      {(member) => <StampForm member={member} />}
    </QueryScreen>
  );
}
