import type { PickedFile } from '@/lib/device/types';

import type { HttpClient } from './httpClient';
import type { RequestBody } from './types';

export function createAccountApi(http: HttpClient) {
  return {
    requestCode: (body: RequestBody<'POST /auth/code'>) =>
      http.request('POST /auth/code', { body }),
    verifyCode: (body: RequestBody<'POST /auth/verify'>) =>
      http.request('POST /auth/verify', { body }),
    renewToken: () => http.request('POST /auth/refresh'),
    signOut: (accessToken: string) => http.request('POST /auth/sign-out', { accessToken }),

    getCurrentUser: () => http.request('GET /me'),
    updateProfile: (body: RequestBody<'PATCH /me'>) => http.request('PATCH /me', { body }),
    changeIdentifier: (body: RequestBody<'POST /me/identifiers'>) =>
      http.request('POST /me/identifiers', { body }),
    uploadPhoto: (photo: PickedFile) => http.request('POST /me/photo', { files: { photo } }),
    deletePhoto: () => http.request('DELETE /me/photo'),
    listSessions: () => http.request('GET /me/sessions'),
    revokeSession: (sessionId: string) =>
      http.request('DELETE /me/sessions/{session_id}', { path: { session_id: sessionId } }),
    getDeletionPreview: () => http.request('GET /me/deletion'),
    deleteAccount: (body: RequestBody<'DELETE /me'>) => http.request('DELETE /me', { body }),

    listLevelBenefits: () => http.request('GET /level-benefits'),
    listRewardEntries: (cursor?: string) =>
      http.request('GET /rewards/history', { query: { cursor } }),

    listNotices: (cursor?: string) => http.request('GET /notices', { query: { cursor } }),
    getNotice: (noticeId: string) =>
      http.request('GET /notices/{notice_id}', { path: { notice_id: noticeId } }),

    listNotifications: (cursor?: string) =>
      http.request('GET /notifications', { query: { cursor } }),
    getUnreadCount: () => http.request('GET /notifications/unread-count'),
    markNotificationRead: (notificationId: string) =>
      http.request('POST /notifications/{notification_id}/read', {
        path: { notification_id: notificationId },
      }),
    markNotificationsRead: (newestId: string) =>
      http.request('POST /notifications/read', { body: { newestId } }),
  };
}
