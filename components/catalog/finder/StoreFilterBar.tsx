import { useTranslation } from 'react-i18next';

import { FilterPill, HorizontalList } from '@/components/shared';
import { STORE_FILTERS, type StoreFilter } from '@/lib/catalog/storeLists';

interface StoreFilterBarProps {
  filters: StoreFilter[];
  onChange: (filters: StoreFilter[]) => void;
}

export default function StoreFilterBar({ filters, onChange }: StoreFilterBarProps) {
  const { t } = useTranslation();
  const toggleFilter = (filter: StoreFilter) =>
    onChange(
      filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
    );
  return (
    <HorizontalList role="group" aria-label={t('catalog.filter.label')}>
      <FilterPill
        role="checkbox"
        label={t('catalog.filter.all')}
        isSelected={filters.length === 0}
        onPress={() => onChange([])}
      />
      {STORE_FILTERS.map((filter) => (
        <FilterPill
          key={filter}
          role="checkbox"
          label={t(`catalog.filter.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </HorizontalList>
  );
}
