import { useTranslation } from 'react-i18next';

import BenefitForm from '@/components/editors/benefits/BenefitForm';
import { QueryScreen } from '@/components/shared';
import { useBenefitRecord } from '@/hooks/editors/useBenefitRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminLevelBenefitFormScreen({
  route,
}: RootScreenProps<'AdminLevelBenefitForm'>) {
  const { t } = useTranslation();
  const { benefitId } = route.params;
  const benefitQuery = useBenefitRecord(benefitId);
  return (
    <QueryScreen
      title={t(benefitId ? 'editors.benefits.edit' : 'editors.benefits.create')}
      query={benefitQuery}
    >
      {(benefit) => <BenefitForm benefit={benefit} />}
    </QueryScreen>
  );
}
