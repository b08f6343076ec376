import { RootStack } from '@/navigation/RootStack';
import AdminAuditLogScreen from '@/screens/admin/AdminAuditLogScreen';
import AdminCardBatchFormScreen from '@/screens/admin/AdminCardBatchFormScreen';
import AdminCardBatchListScreen from '@/screens/admin/AdminCardBatchListScreen';
import AdminCardDetailScreen from '@/screens/admin/AdminCardDetailScreen';
import AdminCashOutListScreen from '@/screens/admin/AdminCashOutListScreen';
import AdminCouponEventFormScreen from '@/screens/admin/AdminCouponEventFormScreen';
import AdminCouponEventListScreen from '@/screens/admin/AdminCouponEventListScreen';
import AdminEmployeeListScreen from '@/screens/admin/AdminEmployeeListScreen';
import AdminMemberDetailScreen from '@/screens/admin/AdminMemberDetailScreen';
import AdminMemberOrdersScreen from '@/screens/admin/AdminMemberOrdersScreen';
import AdminMemberRewardsScreen from '@/screens/admin/AdminMemberRewardsScreen';
import AdminMemberSearchScreen from '@/screens/admin/AdminMemberSearchScreen';
import AdminPhoneFormScreen from '@/screens/admin/AdminPhoneFormScreen';
import AdminRefusedRefundListScreen from '@/screens/admin/AdminRefusedRefundListScreen';
import AdminReportsScreen from '@/screens/admin/AdminReportsScreen';
import AdminRoleFormScreen from '@/screens/admin/AdminRoleFormScreen';
import AdminSettlementScreen from '@/screens/admin/AdminSettlementScreen';
import AdminStampFormScreen from '@/screens/admin/AdminStampFormScreen';

export const adminScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AdminAuditLog" component={AdminAuditLogScreen} />
    <RootStack.Screen name="AdminCardBatchForm" component={AdminCardBatchFormScreen} />
    <RootStack.Screen name="AdminCardBatchList" component={AdminCardBatchListScreen} />
    <RootStack.Screen name="AdminCardDetail" component={AdminCardDetailScreen} />
    <RootStack.Screen name="AdminCashOutList" component={AdminCashOutListScreen} />
    <RootStack.Screen name="AdminCouponEventForm" component={AdminCouponEventFormScreen} />
    <RootStack.Screen name="AdminCouponEventList" component={AdminCouponEventListScreen} />
    <RootStack.Screen name="AdminEmployeeList" component={AdminEmployeeListScreen} />
    <RootStack.Screen name="AdminMemberDetail" component={AdminMemberDetailScreen} />
    <RootStack.Screen name="AdminMemberOrders" component={AdminMemberOrdersScreen} />
    <RootStack.Screen name="AdminMemberRewards" component={AdminMemberRewardsScreen} />
    <RootStack.Screen name="AdminMemberSearch" component={AdminMemberSearchScreen} />
    <RootStack.Screen name="AdminPhoneForm" component={AdminPhoneFormScreen} />
    <RootStack.Screen name="AdminRefusedRefundList" component={AdminRefusedRefundListScreen} />
    <RootStack.Screen name="AdminReports" component={AdminReportsScreen} />
    <RootStack.Screen name="AdminRoleForm" component={AdminRoleFormScreen} />
    <RootStack.Screen name="AdminSettlement" component={AdminSettlementScreen} />
    <RootStack.Screen name="AdminStampForm" component={AdminStampFormScreen} />
  </RootStack.Group>
);
