import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import { useConfirmedForm } from '@/components/admin/useConfirmedForm';
import CardDesignChooser from '@/components/cards/CardDesignChooser';
import { EditorNumberField, EditorTextField } from '@/components/editors/editorFields';
import { FieldGroup, Screen, ScreenHeader } from '@/components/shared';
import { useCreateCardBatch } from '@/hooks/admin/useCardBatches';
import type { CardDesign } from '@/lib/api/cards';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { RootScreenProps } from '@/types/navigation';

const LIMITS = REQUEST_LIMITS.CardBatchRequest;

interface CardBatchValues {
  name: string;
  design: CardDesign;
  cardCount: number | null;
}

const DEFAULT_VALUES: CardBatchValues = { name: '', design: 'moon-jar', cardCount: null };

export default function AdminCardBatchFormScreen({
  navigation,
}: RootScreenProps<'AdminCardBatchForm'>) {
  const { t } = useTranslation();
  const createBatch = useCreateCardBatch();
  const { form, values, dialogProps } = useConfirmedForm(DEFAULT_VALUES);
  const cardCount = values.cardCount ?? 0;
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('admin.batches.create')} />}
        footer={<form.SubmitButton label={t('admin.batches.submit')} />}
        className="gap-5"
      >
        <EditorTextField
          form={form}
          name="name"
          label={t('admin.batches.name')}
          placeholder={t('admin.batches.nameExample')}
          limits={LIMITS.name}
        />
        <EditorNumberField
          form={form}
          name="cardCount"
          label={t('admin.batches.count')}
          hint={t('admin.batches.countRange', LIMITS.cardCount)}
          suffix={t('admin.units.cards')}
          limits={LIMITS.cardCount}
        />
        <FieldGroup label={t('cards.designLabel')}>
          <CardDesignChooser
            value={values.design}
            onChange={(design) => form.setFieldValue('design', design)}
          />
        </FieldGroup>
      </Screen>
      <form.LeaveGuard />
      <RequestDialog
        {...dialogProps}
        icon="credit-card"
        title={t('admin.batches.question', { count: cardCount })}
        message={t('admin.batches.message')}
        confirmLabel={t('admin.batches.confirm')}
        successMessage={t('admin.batches.done')}
        sendRequest={() => createBatch.mutateAsync({ ...values, cardCount })}
        onSuccess={() => navigation.popTo('AdminCardBatchList')}
      />
    </form.AppForm>
  );
}
