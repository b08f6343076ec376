import { useTranslation } from 'react-i18next';

import { SelectField, useBoundField } from '@/components/shared';
import { useCouponEventText } from '@/hooks/admin/useCouponEventText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

/** A form field for a coupon template's id. */
export default function TemplateField({ templates }: { templates: Schema<'CouponTemplate'>[] }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { describeBenefit } = useCouponEventText();
  const field = useBoundField<string>();
  const options = templates.map((template) => ({
    value: template.id,
    label: getLocalizedText(template, 'name'),
    description: `${describeBenefit(template)} · ${t('admin.events.validity', { count: template.validDayCount })}`,
  }));
  return (
    <SelectField
      {...field}
      label={t('admin.events.coupon')}
      options={options}
      hint={options.find(({ value }) => value === field.value)?.description}
    />
  );
}
