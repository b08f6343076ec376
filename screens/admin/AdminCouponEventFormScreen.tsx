import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AudienceSize from '@/components/admin/issuing/AudienceSize';
import CouponEventDialog from '@/components/admin/issuing/CouponEventDialog';
import TemplateField from '@/components/admin/issuing/TemplateField';
import { useConfirmedForm } from '@/components/admin/useConfirmedForm';
import { ListRow, QueryScreen, RowGroup, Screen, ScreenHeader } from '@/components/shared';
import { useIssuableTemplates } from '@/hooks/admin/useCouponEvents';
import { LEVELS } from '@/lib/account/levels';
import type { CouponEvent, Level } from '@/lib/api/admin';
import type { Schema } from '@/lib/api/types';
import type { RootScreenProps } from '@/types/navigation';
import type { NamedReference } from '@/types/navigation/admin';

const AUDIENCES = ['member', 'level', 'all'] as const;

interface CouponEventValues {
  templateId: string;
  audience: CouponEvent['audience'];
  level: Level;
}

const DEFAULT_VALUES: CouponEventValues = { templateId: '', audience: 'member', level: 'GOLD' };

function RecipientRow({ member }: { member?: NamedReference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={member?.name ?? t('admin.search.choose')}
        icon={member ? 'user-check' : 'search'}
        tone="secondary"
        onPress={() => navigation.navigate('AdminMemberSearch', { purpose: 'coupon' })}
      />
    </RowGroup>
  );
}

function CouponEventForm({
  templates,
  member,
}: {
  templates: Schema<'CouponTemplate'>[];
  member?: NamedReference;
}) {
  const { t } = useTranslation();
  const { form, values, dialogProps } = useConfirmedForm(DEFAULT_VALUES);
  const { templateId, audience, level } = values;
  const template = templates.find(({ id }) => id === templateId);
  const audienceLevel = audience === 'level' ? level : undefined;
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('admin.events.send')} />}
        footer={
          <form.SubmitButton
            label={t('admin.events.review')}
            isDisabled={audience === 'member' && !member}
          />
        }
        className="gap-5"
      >
        <form.AppField
          name="templateId"
          validators={{
            onSubmit: ({ value }) => (value ? undefined : t('admin.events.couponRequired')),
          }}
        >
          {() => <TemplateField templates={templates} />}
        </form.AppField>
        <form.AppField name="audience">
          {(field) => (
            <field.ChoiceField
              label={t('admin.events.audience')}
              options={AUDIENCES.map((value) => ({
                value,
                label: t(`admin.events.audiences.${value}`),
              }))}
            />
          )}
        </form.AppField>
        {audience === 'level' && (
          <form.AppField name="level">
            {(field) => (
              <field.ChoiceField
                label={t('admin.events.level')}
                options={LEVELS.map((value) => ({ value, label: value }))}
              />
            )}
          </form.AppField>
        )}
        {audience === 'member' ? (
          <RecipientRow member={member} />
        ) : (
          <AudienceSize level={audienceLevel} />
        )}
      </Screen>
      {template && (
        <CouponEventDialog
          {...dialogProps}
          template={template}
          audience={audience}
          level={audienceLevel}
          member={audience === 'member' ? member : undefined}
        />
      )}
    </form.AppForm>
  );
}

export default function AdminCouponEventFormScreen({
  route,
}: RootScreenProps<'AdminCouponEventForm'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('admin.events.send')} query={useIssuableTemplates()}>
      {(templates) => <CouponEventForm templates={templates} member={route.params?.member} />}
    </QueryScreen>
  );
}
