import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RequestDialog from '@/components/admin/RequestDialog';
import CardDesignChooser from '@/components/cards/CardDesignChooser';
import { FieldGroup, Screen, ScreenHeader, useAppForm } from '@/components/shared';
import { useCreateCardBatch } from '@/hooks/admin/useCardBatches';
import { useRequiredTextField } from '@/hooks/admin/useRequiredTextField';
import type { CardDesign } from '@/lib/api/cards';
import type { RootScreenProps } from '@/types/navigation';

const MAX_NAME_LENGTH = 40;
const MAX_CARD_COUNT = 5000;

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
  const nameField = useRequiredTextField(t('admin.batches.name'), MAX_NAME_LENGTH);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useAppForm({ defaultValues: DEFAULT_VALUES, onSubmit: () => setIsConfirming(true) });
  const values = useStore(form.store, (state) => state.values);
  const cardCount = values.cardCount ?? 0;
  const countRange = t('admin.batches.countRange', { max: MAX_CARD_COUNT });
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('admin.batches.create')} />}
        footer={<form.SubmitButton label={t('admin.batches.submit')} />}
        className="gap-5"
      >
        <form.AppField name="name" validators={nameField.validators}>
          {(field) => (
            <field.TextField
              {...nameField.inputProps}
              placeholder={t('admin.batches.nameExample')}
            />
          )}
        </form.AppField>
        <form.AppField
          name="cardCount"
          validators={{
            onSubmit: ({ value }) => (value && value <= MAX_CARD_COUNT ? undefined : countRange),
          }}
        >
          {(field) => (
            <field.NumberField
              label={t('admin.batches.count')}
              hint={countRange}
              suffix={t('admin.units.cards')}
            />
          )}
        </form.AppField>
        <FieldGroup label={t('cards.designLabel')}>
          <CardDesignChooser
            value={values.design}
            onChange={(design) => form.setFieldValue('design', design)}
          />
        </FieldGroup>
      </Screen>
      <form.LeaveGuard />
      <RequestDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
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
