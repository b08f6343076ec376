import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  FieldGroup,
  InlineNotice,
  RadioRow,
  RowGroup,
  useAppForm,
  useBoundField,
} from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useOrderStatusChange } from '@/hooks/staff/useBoardOrders';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { BoardOrder } from '@/lib/api/staff';
import { countCharacters } from '@/lib/format';

const REASON_CHOICES = ['outOfStock', 'tooBusy', 'closing', 'other'] as const;
const MAX_REASON_LENGTH = REQUEST_LIMITS.OrderStatusRequest.reason.max;

type ReasonChoice = (typeof REASON_CHOICES)[number];

const DEFAULT_VALUES: { choice: ReasonChoice | null; text: string } = { choice: null, text: '' };

interface RejectOrderSheetProps {
  /** The sheet closes by itself if the order leaves the board. */
  order: BoardOrder | undefined;
  onClose: () => void;
}

function ReasonOptions() {
  const { t } = useTranslation();
  const { value, error, onChange } = useBoundField<ReasonChoice | null>();
  return (
    <FieldGroup error={error}>
      <View role="radiogroup" aria-label={t('staff.reject.reason')}>
        <RowGroup isPlain>
          {REASON_CHOICES.map((choice) => (
            <RadioRow
              key={choice}
              title={t(`staff.reject.reasons.${choice}`)}
              isSelected={choice === value}
              onSelect={() => onChange(choice)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldGroup>
  );
}

export default function RejectOrderSheet({ order, onClose }: RejectOrderSheetProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const orderId = order?.id ?? '';
  const { changeStatus, isPending } = useOrderStatusChange(orderId);
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit({ value: { choice, text } }) {
      const reason =
        choice && choice !== 'other' ? t(`staff.reject.reasons.${choice}`) : text.trim();
      changeStatus({ status: 'rejected', reason });
    },
  });
  const isTyped = useStore(form.store, (state) => state.values.choice === 'other');

  useEffect(() => {
    if (orderId) form.reset();
  }, [form, orderId]);

  function validateText({ value }: { value: string }) {
    const length = countCharacters(value.trim());
    return length === 0 || length > MAX_REASON_LENGTH
      ? t('staff.reject.textInvalid', { max: MAX_REASON_LENGTH })
      : undefined;
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button label={t('common.close')} variant="neutral" onPress={onClose} />
      <form.SubmitButton
        label={t('staff.reject.confirm')}
        variant="danger"
        isLoading={isPending}
        className="flex-1"
      />
    </View>
  );
  return (
    <form.AppForm>
      <BottomSheet
        isOpen={order !== undefined}
        onClose={onClose}
        title={t('staff.reject.title', { pickupNo: order?.pickupNo })}
        subtitle={t('staff.reject.subtitle')}
        footer={footer}
      >
        <form.AppField
          name="choice"
          validators={{
            onSubmit: ({ value }) => (value ? undefined : t('staff.reject.choiceRequired')),
          }}
        >
          {() => <ReasonOptions />}
        </form.AppField>
        {isTyped && (
          <form.AppField name="text" validators={{ onSubmit: validateText }}>
            {(field) => (
              <field.TextField
                label={t('staff.reject.reason')}
                characterLimit={MAX_REASON_LENGTH}
                enterKeyHint="done"
                autoFocus
              />
            )}
          </form.AppField>
        )}
        <InlineNotice
          icon="corner-up-left"
          message={t('staff.reject.refund', { amount: formatWon(order?.total ?? 0) })}
        />
      </BottomSheet>
    </form.AppForm>
  );
}
