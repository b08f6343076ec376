import { execFileSync } from 'node:child_process';

import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import { signInAs } from './accounts';
import { openAdmin, openAndWait, pressButton } from './admin';
import { findMenuItemId, findStoreId, STAFF_STORE_NAME } from './catalog';

const APPEND_ROWS_SCRIPT = `
import json, sys, openpyxl
workbook = openpyxl.load_workbook(sys.argv[1])
headers = [cell.value for cell in workbook.active[1]]
last_row = dict(zip(headers, (cell.value for cell in workbook.active[workbook.active.max_row])))
for cells in json.loads(sys.argv[2]):
    row = {**last_row, "매장 ID": None, "Store ID": None, **cells}
    workbook.active.append([row[header] for header in headers])
workbook.save(sys.argv[1])
`;

/** Adds a new store for each of `rows`: a copy of the last row, with the given cells by header. */
export function appendStoreRows(workbookPath: string, rows: Record<string, string>[]): void {
  const pythonArguments = ['-c', APPEND_ROWS_SCRIPT, workbookPath, JSON.stringify(rows)];
  execFileSync('poetry', ['-C', 'server', 'run', 'python', ...pythonArguments]);
}

export async function downloadWorkbook(page: Page, buttonName: string, outputPath: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  await (await download).saveAs(outputPath);
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openForm(page: Page, t: TFunction, route: StackRoute) {
  return openAndWait(page, route, t('common.save'));
}

export async function openStoreForm(page: Page, t: TFunction) {
  const storeId = await findStoreId(await signInAs('operator'), STAFF_STORE_NAME);
  await openForm(page, t, { name: 'AdminStoreForm', params: { storeId } });
}

export async function openItemForm(page: Page, t: TFunction) {
  const menuItemId = await findMenuItemId(await signInAs('operator'), '카페 라떼');
  await openForm(page, t, { name: 'AdminMenuItemForm', params: { menuItemId } });
}

/** Opens the form of the template that reaching GOLD issues. */
export async function openTemplateForm(page: Page, t: TFunction) {
  await openAdmin(page, [{ name: 'AdminCouponTemplateList' }]);
  await pressButton(page, /GOLD/);
  await page.getByText(t('common.save')).waitFor();
}

/** Picks a file that is not a workbook. The server refuses it, unless its answer is stubbed. */
export async function pickInvalidWorkbook(page: Page, t: TFunction) {
  await openAdmin(page, [{ name: 'AdminStoreWorkbook' }]);
  await chooseFile(page, t('editors.workbook.pick'), {
    name: 'stores.xlsx',
    mimeType: 'application/zip',
    buffer: Buffer.from('text'),
  });
}
