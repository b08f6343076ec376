import account from './account.json';
import admin from './admin.json';
import app from './app.json';
import cards from './cards.json';
import catalog from './catalog.json';
import common from './common.json';
import counter from './counter.json';
import coupons from './coupons.json';
import editors from './editors.json';
import gifts from './gifts.json';
import home from './home.json';
import legal from './legal.json';
import orders from './orders.json';
import staff from './staff.json';

export const ko = {
  account,
  admin,
  app,
  cards,
  catalog,
  common,
  counter,
  coupons,
  editors,
  gifts,
  home,
  legal,
  orders,
  staff,
  apiErrors: {
    ...account.apiErrors,
    ...admin.apiErrors,
    ...app.apiErrors,
    ...cards.apiErrors,
    ...catalog.apiErrors,
    ...common.apiErrors,
    ...counter.apiErrors,
    ...coupons.apiErrors,
    ...editors.apiErrors,
    ...gifts.apiErrors,
    ...home.apiErrors,
    ...orders.apiErrors,
    ...staff.apiErrors,
  },
};
