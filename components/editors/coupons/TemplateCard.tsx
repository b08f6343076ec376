import { useTranslation } from 'react-i18next';

import { CouponCard, Tag } from '@/components/shared';
import { useCouponEventText } from '@/hooks/admin/useCouponEventText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CouponTemplate } from '@/lib/api/editors';
import { getCouponSource } from '@/lib/editors/templateValues';

interface TemplateCardProps {
  template: Omit<CouponTemplate, 'id'>;
  onPress?: () => void;
}

/** A template, drawn as the coupon that it issues. */
export default function TemplateCard({ template, onPress }: TemplateCardProps) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { describeBenefit } = useCouponEventText();
  const validity = t('editors.templates.validity', { count: template.validDayCount });
  return (
    <CouponCard
      kind={template.kind}
      value={template.value}
      source={getCouponSource(template)}
      title={getLocalizedText(template, 'name') || t('editors.templates.unnamed')}
      description={`${describeBenefit(template)} · ${validity}`}
      status={template.level && <Tag label={template.level} tone="inverse" />}
      isInactive={template.archivedAt !== null}
      onPress={onPress}
    />
  );
}
