import type { PickedFile } from '@/lib/device/types';
import type { FormatLanguage } from '@/lib/format';

import type { HttpClient } from './httpClient';
import type { Schema } from './types';

export type AdminStore = Schema<'AdminStore'>;
export type StoreRequest = Schema<'StoreRequest'>;
export type StoreImportReport = Schema<'StoreImportReport'>;
export type AdminMenuItem = Schema<'AdminMenuItem'>;
export type MenuItemRequest = Schema<'MenuItemRequest'>;
export type CouponTemplate = Schema<'CouponTemplate'>;
export type CouponTemplateRequest = Schema<'CouponTemplateRequest'>;
export type AdminNotice = Schema<'Notice'>;
export type NoticeRequest = Schema<'NoticeInput'>;
export type LevelBenefit = Schema<'LevelBenefit'>;
export type LevelBenefitRequest = Schema<'LevelBenefitInput'>;

export interface RecordFilter {
  query: string;
  isArchived: boolean;
}

function createStoreApi(http: HttpClient) {
  const createPath = (id: string) => ({ path: { store_id: id } });
  return {
    searchStores: (filter: RecordFilter, cursor?: string) =>
      http.request('GET /admin/stores', { query: { ...filter, cursor } }),
    getStore: (id: string) => http.request('GET /admin/stores/{store_id}', createPath(id)),
    createStore: (body: StoreRequest) => http.request('POST /admin/stores', { body }),
    updateStore: (id: string, body: StoreRequest) =>
      http.request('PUT /admin/stores/{store_id}', { ...createPath(id), body }),
    archiveStore: (id: string) =>
      http.request('POST /admin/stores/{store_id}/archive', createPath(id)),
    restoreStore: (id: string) =>
      http.request('POST /admin/stores/{store_id}/restore', createPath(id)),
    exportStores: (language: FormatLanguage) =>
      http.download('GET /admin/stores/export', { query: { language } }),
    previewStoreImport: (file: PickedFile) =>
      http.request('POST /admin/stores/import/preview', { files: { file } }),
    importStores: (file: PickedFile) =>
      http.request('POST /admin/stores/import', { files: { file } }),
  };
}

function createMenuItemApi(http: HttpClient) {
  const createPath = (id: string) => ({ path: { menu_item_id: id } });
  return {
    searchMenuItems: (filter: RecordFilter, cursor?: string) =>
      http.request('GET /admin/menu-items', { query: { ...filter, cursor } }),
    getMenuItem: (id: string) =>
      http.request('GET /admin/menu-items/{menu_item_id}', createPath(id)),
    createMenuItem: (body: MenuItemRequest) => http.request('POST /admin/menu-items', { body }),
    updateMenuItem: (id: string, body: MenuItemRequest) =>
      http.request('PUT /admin/menu-items/{menu_item_id}', { ...createPath(id), body }),
    archiveMenuItem: (id: string) =>
      http.request('POST /admin/menu-items/{menu_item_id}/archive', createPath(id)),
    restoreMenuItem: (id: string) =>
      http.request('POST /admin/menu-items/{menu_item_id}/restore', createPath(id)),
    uploadMenuImage: (photo: PickedFile) =>
      http.request('POST /admin/menu-images', { files: { photo } }),
  };
}

function createCouponTemplateApi(http: HttpClient) {
  const createPath = (id: string) => ({ path: { template_id: id } });
  return {
    searchTemplates: (filter: RecordFilter, cursor?: string) =>
      http.request('GET /admin/coupon-templates', { query: { ...filter, cursor } }),
    getTemplate: (id: string) =>
      http.request('GET /admin/coupon-templates/{template_id}', createPath(id)),
    createTemplate: (body: CouponTemplateRequest) =>
      http.request('POST /admin/coupon-templates', { body }),
    updateTemplate: (id: string, body: CouponTemplateRequest) =>
      http.request('PUT /admin/coupon-templates/{template_id}', { ...createPath(id), body }),
    archiveTemplate: (id: string) =>
      http.request('DELETE /admin/coupon-templates/{template_id}', createPath(id)),
    restoreTemplate: (id: string) =>
      http.request('POST /admin/coupon-templates/{template_id}/restore', createPath(id)),
  };
}

function createNoticeApi(http: HttpClient) {
  const createPath = (id: string) => ({ path: { notice_id: id } });
  return {
    searchNotices: (search: string, cursor?: string) =>
      http.request('GET /admin/notices', { query: { search, cursor } }),
    getNotice: (id: string) => http.request('GET /admin/notices/{notice_id}', createPath(id)),
    createNotice: (body: NoticeRequest) => http.request('POST /admin/notices', { body }),
    updateNotice: (id: string, body: NoticeRequest) =>
      http.request('PUT /admin/notices/{notice_id}', { ...createPath(id), body }),
    deleteNotice: (id: string) => http.request('DELETE /admin/notices/{notice_id}', createPath(id)),
  };
}

function createBenefitApi(http: HttpClient) {
  const createPath = (id: string) => ({ path: { benefit_id: id } });
  return {
    createBenefit: (body: LevelBenefitRequest) =>
      http.request('POST /admin/level-benefits', { body }),
    updateBenefit: (id: string, body: LevelBenefitRequest) =>
      http.request('PUT /admin/level-benefits/{benefit_id}', { ...createPath(id), body }),
    deleteBenefit: (id: string) =>
      http.request('DELETE /admin/level-benefits/{benefit_id}', createPath(id)),
  };
}

export function createEditorsApi(http: HttpClient) {
  return {
    ...createStoreApi(http),
    ...createMenuItemApi(http),
    ...createCouponTemplateApi(http),
    ...createNoticeApi(http),
    ...createBenefitApi(http),
  };
}
