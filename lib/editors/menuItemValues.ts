import type { AdminMenuItem, MenuItemRequest } from '@/lib/api/editors';
import type { MenuImageValues, OptionGroupValues } from '@/types/optionValues';

import { createGroupRequest, NO_IMAGE } from './optionGroups';

export type Allergen = AdminMenuItem['allergens'][number];

export const MENU_ITEM_KINDS = ['drink', 'bakery', 'food', 'merchandise'] as const;
export const MENU_ITEM_TINTS = ['beige', 'blue', 'pink', 'green', 'yellow'] as const;
export const ALLERGENS: readonly Allergen[] = [
  'milk',
  'egg',
  'wheat',
  'soybean',
  'buckwheat',
  'peanut',
  'walnut',
  'pine_nut',
  'peach',
  'tomato',
  'pork',
  'beef',
  'chicken',
  'mackerel',
  'crab',
  'shrimp',
  'squid',
  'shellfish',
  'sulfites',
];

type ConvertedField = 'price' | 'badge' | 'options' | 'sortOrder' | keyof MenuImageValues;

export interface MenuItemValues extends Omit<AdminMenuItem, 'id' | 'archivedAt' | ConvertedField> {
  price: number | null;
  badge: NonNullable<AdminMenuItem['badge']> | 'none';
  options: OptionGroupValues[];
  /** Null puts a new item last, and leaves an existing one where it is. */
  sortOrder: number | null;
  image: MenuImageValues;
}

const NEW_MENU_ITEM_VALUES: MenuItemValues = {
  name: '',
  nameEn: '',
  description: '',
  descriptionEn: '',
  category: '',
  categoryEn: '',
  kind: 'drink',
  price: null,
  earnsReward: true,
  options: [],
  badge: 'none',
  tint: 'beige',
  allergens: [],
  calories: null,
  caffeineMg: null,
  sortOrder: null,
  image: NO_IMAGE,
};

export function isRewardKind(kind: AdminMenuItem['kind']): boolean {
  return kind === 'drink' || kind === 'bakery';
}

export function createMenuItemValues(item: AdminMenuItem | null): MenuItemValues {
  if (!item) return NEW_MENU_ITEM_VALUES;
  const { id, archivedAt, imageName, imageUrl, thumbnailUrl, ...fields } = item;
  return { ...fields, badge: item.badge ?? 'none', image: { imageName, imageUrl, thumbnailUrl } };
}

export function createMenuItemRequest({ image, ...fields }: MenuItemValues): MenuItemRequest {
  return {
    ...fields,
    price: fields.price ?? 0,
    badge: fields.badge === 'none' ? null : fields.badge,
    options: fields.options.map(createGroupRequest),
    sortOrder: fields.sortOrder ?? undefined,
    imageName: image.imageName,
  };
}
