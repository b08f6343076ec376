import type { OptionGroupValues } from '../optionValues';

/** A form without an id creates a new record. */
export type EditorsRoutes = {
  AdminStoreList: undefined;
  AdminStoreForm: { storeId?: string };
  AdminStoreWorkbook: undefined;
  AdminMenuItemList: undefined;
  /** `AdminOptionGroupForm` returns its result as `editedGroups`. */
  AdminMenuItemForm: { menuItemId?: string; editedGroups?: OptionGroupValues[] };
  AdminOptionGroupForm: { groups: OptionGroupValues[]; groupId?: string };
  AdminCouponTemplateList: undefined;
  AdminCouponTemplateForm: { templateId?: string };
  AdminNoticeList: undefined;
  AdminNoticeForm: { noticeId?: string };
  AdminLevelBenefits: undefined;
  AdminLevelBenefitForm: { benefitId?: string };
};
