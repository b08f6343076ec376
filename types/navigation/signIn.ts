/** A one-time code that was sent. The times are epoch milliseconds on the phone's clock. */
export type SentCode = { identifier: string; expiresAt: number; resendAt: number };

export type SignInRoutes = {
  PermissionNotice: undefined;
  SignIn: undefined;
  VerifyCode: SentCode;
  SignUp: { identifier: string; code: string };
  LegalDocument: { document: 'terms' | 'privacy' };
};
