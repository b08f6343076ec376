import { RootStack } from '@/navigation/RootStack';
import ChangeIdentifierScreen from '@/screens/account/ChangeIdentifierScreen';
import ConsoleStorePickerScreen from '@/screens/account/ConsoleStorePickerScreen';
import DeleteAccountScreen from '@/screens/account/DeleteAccountScreen';
import DevicesScreen from '@/screens/account/DevicesScreen';
import EditProfileScreen from '@/screens/account/EditProfileScreen';
import LegalDocumentScreen from '@/screens/account/LegalDocumentScreen';
import LicensesScreen from '@/screens/account/LicensesScreen';
import MembershipScreen from '@/screens/account/MembershipScreen';
import NoticeDetailScreen from '@/screens/account/NoticeDetailScreen';
import NoticeListScreen from '@/screens/account/NoticeListScreen';
import NotificationInboxScreen from '@/screens/account/NotificationInboxScreen';
import PermissionsScreen from '@/screens/account/PermissionsScreen';
import SettingsScreen from '@/screens/account/SettingsScreen';

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="ChangeIdentifier" component={ChangeIdentifierScreen} />
    <RootStack.Screen name="Membership" component={MembershipScreen} />
    <RootStack.Screen name="Notices" component={NoticeListScreen} />
    <RootStack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
    <RootStack.Screen name="NotificationInbox" component={NotificationInboxScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
    <RootStack.Screen name="Permissions" component={PermissionsScreen} />
    <RootStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <RootStack.Screen name="Licenses" component={LicensesScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="ConsoleStorePicker" component={ConsoleStorePickerScreen} />
  </RootStack.Group>
);
