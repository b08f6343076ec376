import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import { groupByCategory, listRecommendedItems } from '@/lib/catalog/menuSections';
import type { MenuItem } from '@/lib/catalog/types';

/** The recommendations, if there are any, then each category; the first is selected at the start. */
export function useMenuSections(menu: MenuItem[]) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const [selectedValue, selectSection] = useState<string>();
  const sections = [
    {
      value: 'recommended',
      label: t('catalog.menu.recommended'),
      items: listRecommendedItems(menu),
    },
    ...groupByCategory(menu).map((category) => ({
      value: `category:${category.name}`,
      label: getLocalizedText(category, 'name'),
      items: category.items,
    })),
  ].filter(({ items }) => items.length > 0);
  const selectedSection = sections.find(({ value }) => value === selectedValue) ?? sections[0];
  return { sections, selectedSection, selectSection };
}
