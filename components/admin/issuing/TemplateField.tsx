import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TemplateCard from '@/components/editors/coupons/TemplateCard';
import { SelectField, TextButton, useBoundField } from '@/components/shared';
import { useCouponEventText } from '@/hooks/admin/useCouponEventText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

/** A form field for a coupon template's id. */
export default function TemplateField({ templates }: { templates: Schema<'CouponTemplate'>[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const { describeBenefit } = useCouponEventText();
  const field = useBoundField<string>();
  const options = templates.map((template) => ({
    value: template.id,
    label: getLocalizedText(template, 'name'),
    description: `${describeBenefit(template)} · ${t('admin.events.validity', { count: template.validDayCount })}`,
  }));
  const selectedTemplate = templates.find(({ id }) => id === field.value);
  return (
    <View>
      <SelectField {...field} label={t('admin.events.coupon')} options={options} />
      {selectedTemplate && (
        <View className="mt-3">
          <TemplateCard template={selectedTemplate} />
        </View>
      )}
      <TextButton
        icon="plus"
        label={t('admin.events.createTemplate')}
        className="-mb-3 self-end"
        onPress={() => navigation.navigate('AdminCouponTemplateForm', {})}
      />
    </View>
  );
}
