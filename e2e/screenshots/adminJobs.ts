import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildPage } from '@/testing/fixtures/account';
import { buildCouponEvent } from '@/testing/fixtures/admin';

import { buyCard, createMember, signInAs } from '../support/accounts';
import {
  createLeavingMember,
  createRefusedRefund,
  openAdmin,
  openAndWait,
  pressButton,
} from '../support/admin';
import { findStoreId, STAFF_STORE_NAME } from '../support/catalog';
import { expect } from '../support/fixtures';
import { captureScreens } from '../support/screenshots';
import { stubResponse } from '../support/stubs';

async function createCardBatches(): Promise<void> {
  const operator = await signInAs('operator');
  for (const [name, design] of [
    ['새해 1차', 'bojagi'],
    ['봄 시즌 1차', 'mountains'],
  ] as const) {
    const body = { name, design, cardCount: 200 };
    const { id } = await operator.request('POST /admin/card-batches', {
      body,
      idempotencyKey: randomUUID(),
    });
    if (design === 'bojagi')
      await operator.request('GET /admin/card-batches/{batch_id}/workbook', {
        path: { batch_id: id },
      });
  }
}

async function createAuditEntries(): Promise<void> {
  const operator = await signInAs('operator');
  const member = await createMember({ nickname: '신입바리스타' });
  const card = await buyCard(member);
  const path = { user_id: member.user.id };
  await operator.request('POST /admin/cards/{card_id}/freeze', { path: { card_id: card.id } });
  await operator.request('POST /admin/members/{user_id}/stamp-adjustments', {
    path,
    body: { stampChange: 2, reason: '매장 적립 누락' },
    idempotencyKey: randomUUID(),
  });
  await operator.request('PUT /admin/members/{user_id}/role', {
    path,
    body: { role: 'staff', storeId: await findStoreId(operator, STAFF_STORE_NAME) },
  });
}

async function openRefusedRefunds(page: Page, text: string): Promise<void> {
  const operator = await signInAs('operator');
  await createRefusedRefund('환불대기');
  await expect
    .poll(async () => (await operator.request('GET /admin/refused-refunds')).items)
    .not.toEqual([]);
  await openAndWait(page, { name: 'AdminRefusedRefundList' }, text);
}

captureScreens('admin-jobs', [
  {
    name: 'coupon-event-form',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCouponEventForm' }]);
      await page.getByRole('radio', { name: t('admin.events.audiences.level') }).click();
      await page.getByRole('radio', { name: 'BASIC' }).click();
      await pressButton(page, t('common.select'));
      await page.getByRole('dialog').getByRole('radio').first().click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'coupon-event-confirm',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCouponEventForm' }]);
      await page.getByRole('radio', { name: t('admin.events.audiences.all') }).click();
      await pressButton(page, t('common.select'));
      await page.getByRole('dialog').getByRole('radio').first().click();
      await pressButton(page, t('admin.events.review'));
      await page.getByText(t('admin.events.question')).waitFor();
    },
  },
  {
    name: 'coupon-events',
    async show(page, t) {
      // A real event is over before a picture can be taken, and would give every member a coupon.
      const items = [
        buildCouponEvent({
          id: 'running',
          status: 'running',
          issuedCount: 184_500,
          recipientCount: 500_000,
        }),
        buildCouponEvent({ audience: 'level', level: 'VIP', kind: 'free_drink', value: 0 }),
      ];
      await stubResponse(page, '**/admin/coupon-events', buildPage(items));
      await openAndWait(page, { name: 'AdminCouponEventList' }, t('admin.events.stop.action'));
    },
  },
  {
    name: 'card-batch-form',
    show: (page, t) => openAndWait(page, { name: 'AdminCardBatchForm' }, t('admin.batches.name')),
  },
  {
    name: 'card-batches',
    async show(page, t) {
      await createCardBatches();
      await openAndWait(page, { name: 'AdminCardBatchList' }, t('admin.batches.export'));
    },
  },
  {
    name: 'cash-outs',
    async show(page, t) {
      await createLeavingMember('이사가요');
      await openAndWait(page, { name: 'AdminCashOutList' }, t('admin.cashOuts.pay.action'));
    },
  },
  {
    name: 'cash-out-pay',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCashOutList' }]);
      await pressButton(page, t('admin.cashOuts.pay.action'));
    },
  },
  {
    name: 'cash-out-reject',
    isState: true,
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCashOutList' }]);
      await pressButton(page, t('admin.cashOuts.reject.action'));
    },
  },
  {
    name: 'refused-refunds',
    show: (page, t) => openRefusedRefunds(page, t('admin.refunds.repay.action')),
  },
  {
    name: 'audit-log',
    async show(page) {
      await createAuditEntries();
      await openAndWait(page, { name: 'AdminAuditLog' }, '신입바리스타');
    },
  },
  {
    name: 'audit-entry',
    async show(page) {
      await createAuditEntries();
      await openAdmin(page, [{ name: 'AdminAuditLog' }]);
      await pressButton(page, '신입바리스타');
    },
  },
  {
    name: 'audit-period',
    isState: true,
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminAuditLog' }]);
      await pressButton(page, t('admin.audit.choosePeriod'));
    },
  },
]);
