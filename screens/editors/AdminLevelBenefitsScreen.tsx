import RecordList from '@/components/editors/RecordList';
import RecordRow from '@/components/editors/RecordRow';
import { LevelBadge } from '@/components/shared';
import { useBenefitSearch } from '@/hooks/editors/useBenefitRecords';
import { useRecordFilter } from '@/hooks/editors/useRecordFilter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminLevelBenefitsScreen({
  navigation,
}: RootScreenProps<'AdminLevelBenefits'>) {
  const { getLocalizedText } = useFormatters();
  const filterState = useRecordFilter();
  const benefitsQuery = useBenefitSearch(filterState.filter.query);
  const openForm = (benefitId?: string) =>
    navigation.navigate('AdminLevelBenefitForm', { benefitId });
  return (
    <RecordList
      resource="benefits"
      filterState={filterState}
      query={benefitsQuery}
      onCreate={() => openForm()}
      renderItem={(benefit) => (
        <RecordRow
          leading={<LevelBadge level={benefit.level} size={40} />}
          title={getLocalizedText(benefit, 'text')}
          subtitle={benefit.level}
          onPress={() => openForm(benefit.id)}
        />
      )}
    />
  );
}
