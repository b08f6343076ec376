import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import MemberFormScreen from '@/components/admin/support/MemberFormScreen';
import StampChangeField from '@/components/admin/support/StampChangeField';
import { useConfirmedForm } from '@/components/admin/useConfirmedForm';
import { EditorTextField } from '@/components/editors/editorFields';
import { QueryScreen } from '@/components/shared';
import { useAdjustStamps, useMemberDetail } from '@/hooks/admin/useMembers';
import { useReturnToMember } from '@/hooks/admin/useReturnToMember';
import type { MemberDetail } from '@/lib/api/admin';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { RootScreenProps } from '@/types/navigation';

function StampForm({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const { user } = member;
  const adjustStamps = useAdjustStamps(user.id);
  const returnToMember = useReturnToMember(user.id);
  const { form, values, dialogProps } = useConfirmedForm({ stampChange: 1, reason: '' });
  const questionKey =
    values.stampChange < 0 ? 'admin.stamps.removeQuestion' : 'admin.stamps.addQuestion';
  return (
    <form.AppForm>
      <MemberFormScreen
        title={t('admin.stamps.title')}
        member={member}
        footer={<form.SubmitButton label={t('admin.stamps.submit')} hasErrorSummary />}
      >
        <form.AppField
          name="stampChange"
          validators={{ onSubmit: ({ value }) => (value ? undefined : t('admin.stamps.zero')) }}
        >
          {() => <StampChangeField stampCount={user.stampCount} />}
        </form.AppField>
        <EditorTextField
          form={form}
          name="reason"
          label={t('admin.form.reason')}
          hint={t('admin.form.reasonHint')}
          limits={REQUEST_LIMITS.StampAdjustment.reason}
          multiline
        />
      </MemberFormScreen>
      <form.LeaveGuard />
      <RequestDialog
        {...dialogProps}
        icon="award"
        title={t(questionKey, { count: Math.abs(values.stampChange) })}
        message={t('admin.stamps.message', { name: user.nickname })}
        confirmLabel={t('admin.stamps.confirm')}
        successMessage={t('admin.stamps.done')}
        sendRequest={() => adjustStamps.mutateAsync(values)}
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
