import { useTranslation } from 'react-i18next';

import TemplateForm from '@/components/editors/coupons/TemplateForm';
import { QueryScreen } from '@/components/shared';
import { useTemplateRecord } from '@/hooks/editors/useTemplateRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminCouponTemplateFormScreen({
  route,
}: RootScreenProps<'AdminCouponTemplateForm'>) {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const templateQuery = useTemplateRecord(templateId);
  return (
    <QueryScreen
      title={t(templateId ? 'editors.templates.edit' : 'editors.templates.create')}
      query={templateQuery}
    >
      {(template) => <TemplateForm template={template} />}
    </QueryScreen>
  );
}
