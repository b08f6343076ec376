import TemplateCard from '@/components/editors/coupons/TemplateCard';
import RecordList from '@/components/editors/RecordList';
import { useRecordFilter } from '@/hooks/editors/useRecordFilter';
import { useTemplateSearch } from '@/hooks/editors/useTemplateRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminCouponTemplateListScreen({
  navigation,
}: RootScreenProps<'AdminCouponTemplateList'>) {
  const filterState = useRecordFilter();
  const templatesQuery = useTemplateSearch(filterState.filter);
  const openForm = (templateId?: string) =>
    navigation.navigate('AdminCouponTemplateForm', { templateId });
  return (
    <RecordList
      resource="templates"
      layout="cards"
      filterState={filterState}
      query={templatesQuery}
      onCreate={() => openForm()}
      renderItem={(template) => (
        <TemplateCard template={template} onPress={() => openForm(template.id)} />
      )}
    />
  );
}
