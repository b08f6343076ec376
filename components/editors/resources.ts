/** A resource that orders or coupons refer to is archived; the others are deleted. */
export const RESOURCES = {
  stores: { listRoute: 'AdminStoreList', illustration: { artwork: 'store' }, removal: 'archive' },
  menu: {
    listRoute: 'AdminMenuItemList',
    illustration: { artwork: 'emptyCart' },
    removal: 'archive',
  },
  templates: {
    listRoute: 'AdminCouponTemplateList',
    illustration: { artwork: 'noCoupons' },
    removal: 'archive',
  },
  notices: { listRoute: 'AdminNoticeList', illustration: { icon: 'volume-2' }, removal: 'delete' },
  benefits: { listRoute: 'AdminLevelBenefits', illustration: { icon: 'award' }, removal: 'delete' },
} as const;

export type ResourceName = keyof typeof RESOURCES;
