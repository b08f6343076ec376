import { RootStack } from '@/navigation/RootStack';
import AdminCouponTemplateFormScreen from '@/screens/editors/AdminCouponTemplateFormScreen';
import AdminCouponTemplateListScreen from '@/screens/editors/AdminCouponTemplateListScreen';
import AdminLevelBenefitFormScreen from '@/screens/editors/AdminLevelBenefitFormScreen';
import AdminLevelBenefitsScreen from '@/screens/editors/AdminLevelBenefitsScreen';
import AdminMenuItemFormScreen from '@/screens/editors/AdminMenuItemFormScreen';
import AdminMenuItemListScreen from '@/screens/editors/AdminMenuItemListScreen';
import AdminNoticeFormScreen from '@/screens/editors/AdminNoticeFormScreen';
import AdminNoticeListScreen from '@/screens/editors/AdminNoticeListScreen';
import AdminOptionGroupFormScreen from '@/screens/editors/AdminOptionGroupFormScreen';
import AdminStoreFormScreen from '@/screens/editors/AdminStoreFormScreen';
import AdminStoreListScreen from '@/screens/editors/AdminStoreListScreen';
import AdminStoreWorkbookScreen from '@/screens/editors/AdminStoreWorkbookScreen';

export const editorsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AdminCouponTemplateForm" component={AdminCouponTemplateFormScreen} />
    <RootStack.Screen name="AdminCouponTemplateList" component={AdminCouponTemplateListScreen} />
    <RootStack.Screen name="AdminLevelBenefitForm" component={AdminLevelBenefitFormScreen} />
    <RootStack.Screen name="AdminLevelBenefits" component={AdminLevelBenefitsScreen} />
    <RootStack.Screen name="AdminMenuItemForm" component={AdminMenuItemFormScreen} />
    <RootStack.Screen name="AdminMenuItemList" component={AdminMenuItemListScreen} />
    <RootStack.Screen name="AdminNoticeForm" component={AdminNoticeFormScreen} />
    <RootStack.Screen name="AdminNoticeList" component={AdminNoticeListScreen} />
    <RootStack.Screen name="AdminOptionGroupForm" component={AdminOptionGroupFormScreen} />
    <RootStack.Screen name="AdminStoreForm" component={AdminStoreFormScreen} />
    <RootStack.Screen name="AdminStoreList" component={AdminStoreListScreen} />
    <RootStack.Screen name="AdminStoreWorkbook" component={AdminStoreWorkbookScreen} />
  </RootStack.Group>
);
