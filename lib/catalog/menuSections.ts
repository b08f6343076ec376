import { createTextMatcher } from './search';
import type { MenuItem } from './types';

interface MenuCategory {
  name: string;
  nameEn: string;
  items: MenuItem[];
}

/** In the order of each category's first item. */
export function groupByCategory(items: MenuItem[]): MenuCategory[] {
  const categories = new Map<string, MenuCategory>();
  for (const item of items) {
    const { category: name, categoryEn: nameEn } = item;
    const category = categories.get(name) ?? { name, nameEn, items: [] };
    categories.set(name, category);
    category.items.push(item);
  }
  return [...categories.values()];
}

export function listRecommendedItems(items: MenuItem[]): MenuItem[] {
  return items.filter((item) => item.badge !== null);
}

/** Searches both languages, whichever the app shows. */
export function searchMenu(items: MenuItem[], query: string): MenuItem[] {
  const isMatch = createTextMatcher(query);
  return items.filter((item) => isMatch(item.name, item.nameEn, item.category, item.categoryEn));
}
