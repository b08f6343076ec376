export type AccountRoutes = {
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NotificationInbox: undefined;
  Membership: undefined;
  /** Adds or replaces the member's phone number or e-mail address, then goes back. */
  ChangeIdentifier: { kind: 'phone' | 'email' };
  ConsoleStorePicker: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Devices: undefined;
  Permissions: undefined;
  Licenses: undefined;
  DeleteAccount: undefined;
};
