/** A row that a filter or form refers to, with the name to show for it. */
export interface NamedReference {
  id: string;
  name: string;
}

export type AdminRoutes = {
  AdminReports: undefined;
  AdminSettlement: { storeId?: string } | undefined;
  /** With a purpose, choosing a member opens that form in place of the member's page. */
  AdminMemberSearch: { purpose: 'role' | 'coupon' } | undefined;
  AdminMemberDetail: { userId: string };
  AdminMemberOrders: { userId: string };
  AdminMemberRewards: { userId: string };
  AdminCardDetail: { cardId: string };
  AdminRoleForm: { userId: string };
  AdminPhoneForm: { userId: string };
  AdminStampForm: { userId: string };
  AdminEmployeeList: undefined;
  AdminCouponEventList: undefined;
  AdminCouponEventForm: { member?: NamedReference } | undefined;
  AdminCardBatchList: undefined;
  AdminCardBatchForm: undefined;
  AdminCashOutList: undefined;
  AdminRefusedRefundList: undefined;
  AdminAuditLog: { target?: NamedReference; actor?: NamedReference } | undefined;
};
