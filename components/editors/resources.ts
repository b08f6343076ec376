/** A resource that orders or coupons refer to is archived; the others are deleted. */
export const RESOURCES = {
  stores: { listRoute: 'AdminStoreList', icon: 'map-pin', removal: 'archive' },
  menu: { listRoute: 'AdminMenuItemList', icon: 'coffee', removal: 'archive' },
  templates: { listRoute: 'AdminCouponTemplateList', icon: 'tag', removal: 'archive' },
  notices: { listRoute: 'AdminNoticeList', icon: 'volume-2', removal: 'delete' },
  benefits: { listRoute: 'AdminLevelBenefits', icon: 'award', removal: 'delete' },
} as const;

export type ResourceName = keyof typeof RESOURCES;
