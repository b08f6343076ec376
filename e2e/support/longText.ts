import type { Page } from '@playwright/test';

import { API_PORT } from './environment';

export const LONG_ADDRESS =
  '서울 성동구 왕십리로 83-21 아크로서울포레스트 디타워 오피스동 43층 4301호 (성수동1가, 서울숲역 4번 출구 옆 화물 엘리베이터 이용)';
export const LONG_NOTE =
  '한 잔은 얼음을 따로 담아 주시고 다른 한 잔은 아이가 마실 거라 너무 뜨겁지 않게 부탁드려요. 도착하시면 벨은 누르지 말고 문 앞에 두고 문자 주세요.';

function lengthenText(this: object, key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const isStore = 'phone' in this && 'address' in this;
  const isMenuItem = 'tint' in this;

  if (key === 'storeName' || (isStore && key === 'name'))
    return `${value} 국제금융센터 지하 2층 환승 통로 리저브 로스터리점`;
  if (isStore && key === 'address') return LONG_ADDRESS;
  if (isMenuItem && key === 'name') return `${value} 제주 유기농 우유와 흑임자 크림 한정판`;
  if (isMenuItem && key === 'nameEn') return `${value} with Jeju organic milk and black sesame`;
  return key === 'nickname' ? '아침마다따뜻한라떼를마시는성수동직장인' : value;
}

/** Makes the names of stores, menu items and members in the API's answers nearly as long as allowed. */
export function stubLongText(page: Page) {
  return page.route(
    (url) => url.port === API_PORT && /^\/(stores|menu|orders|staff)/.test(url.pathname),
    async (route) => {
      const response = await route.fetch();
      if (!response.ok()) return route.fulfill({ response });
      await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenText) });
    },
  );
}
