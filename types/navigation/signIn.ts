export type SignInRoutes = {
  PermissionNotice: undefined;
  SignIn: undefined;
  VerifyCode: { identifier: string; retryAfterSeconds: number };
  SignUp: { identifier: string; code: string };
  LegalDocument: { document: 'terms' | 'privacy' };
};
