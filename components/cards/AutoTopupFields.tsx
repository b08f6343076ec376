import { useStore } from '@tanstack/react-form';
import { Trans, useTranslation } from 'react-i18next';

import {
  AppText,
  FieldGroup,
  FieldMessage,
  SegmentedControl,
  TextSpan,
  withForm,
} from '@/components/shared';
import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AutoTopup } from '@/lib/api/cards';
import { getSeoulWallClock } from '@/lib/format';

import AmountChips from './AmountChips';

const THRESHOLDS = [5_000, 10_000, 20_000, 30_000];
const SHORTEST_MONTH_DAY_COUNT = 28;
const MINUTE_MS = 60_000;

interface AutoTopupValues {
  enabled: boolean;
  mode: AutoTopup['mode'];
  threshold: number;
  amount: number;
}

interface AutoTopupFieldsProps {
  savedSetting: AutoTopup | null;
}

export function getAutoTopupValues(savedSetting: AutoTopup | null): AutoTopupValues {
  return {
    enabled: savedSetting?.enabled ?? true,
    mode: savedSetting?.mode ?? 'threshold',
    threshold: savedSetting?.threshold ?? 10_000,
    amount: savedSetting?.amount ?? 30_000,
  };
}

function MonthlyHint({ savedSetting, day }: AutoTopupFieldsProps & { day: number }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const nextRun = savedSetting?.nextRunDate
    ? t('cards.autoTopup.nextRun', { date: formatFullDate(savedSetting.nextRunDate) })
    : t('cards.autoTopup.firstRun');
  const shortMonths = day > SHORTEST_MONTH_DAY_COUNT ? ` ${t('cards.autoTopup.shortMonths')}` : '';
  return <FieldMessage hint={nextRun + shortMonths} />;
}

const defaultProps: AutoTopupFieldsProps = { savedSetting: null };

export default withForm({
  defaultValues: getAutoTopupValues(null),
  props: defaultProps,
  render: function AutoTopupFields({ form, savedSetting }) {
    const { t } = useTranslation();
    const { formatWon } = useFormatters();
    const { mode, threshold, amount } = useStore(form.store, (state) => state.values);
    const today = getSeoulWallClock(useCurrentTime(MINUTE_MS)).getUTCDate();
    const day = savedSetting?.dayOfMonth ?? today;
    return (
      <>
        <SegmentedControl
          accessibilityLabel={t('cards.autoTopup.modeLabel')}
          options={[
            {
              value: 'threshold',
              icon: 'trending-down',
              label: t('cards.autoTopup.thresholdMode'),
            },
            {
              value: 'monthly',
              icon: 'calendar',
              label: t('cards.autoTopup.monthlyMode', { day }),
            },
          ]}
          value={mode}
          onChange={(value) => form.setFieldValue('mode', value)}
        />
        <AppText variant="heading1" className="my-1.5">
          <Trans
            i18nKey={`cards.autoTopup.sentences.${mode}`}
            values={{ threshold: formatWon(threshold), amount: formatWon(amount), day }}
            components={{ emphasis: <TextSpan color="primary" /> }}
          />
        </AppText>
        {mode === 'monthly' ? (
          <MonthlyHint savedSetting={savedSetting} day={day} />
        ) : (
          <FieldGroup label={t('cards.autoTopup.thresholdLabel')}>
            <AmountChips
              label={t('cards.autoTopup.thresholdLabel')}
              amounts={THRESHOLDS}
              value={threshold}
              onChange={(value) => form.setFieldValue('threshold', value)}
            />
          </FieldGroup>
        )}
        <FieldGroup label={t('cards.topup.amountLabel')}>
          <AmountChips
            label={t('cards.topup.amountLabel')}
            value={amount}
            onChange={(value) => form.setFieldValue('amount', value)}
          />
        </FieldGroup>
      </>
    );
  },
});
