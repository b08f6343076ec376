import { createPhoneNumber } from './support/accounts';
import { blockHotReload } from './support/app';
import { API_PORT } from './support/environment';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => blockHotReload(page));

test('at phone width, the panel opens below the app and signs in with one tap', async ({
  page,
}) => {
  await page.goto(`/?apiPort=${API_PORT}`);

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'staff', exact: true }).click();

  await expect(page.getByRole('tab', { name: '계산대' })).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the panel's connection switch reaches the app in its frame", async ({ page }) => {
    await page.goto(`/?apiPort=${API_PORT}`);
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: '확인했어요' }).waitFor();
    await page.getByRole('button', { name: 'member', exact: true }).click();
    await app.getByRole('tab', { name: '홈' }).waitFor();

    await page.getByRole('button', { name: 'offline' }).click();

    await expect(app.getByText(/오프라인이에요/)).toBeVisible();
  });

  test('the panel shows the code that the app requested', async ({ page }) => {
    const phoneNumber = createPhoneNumber();
    await page.goto(`/?apiPort=${API_PORT}`);
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: '확인했어요' }).click();

    await app.getByRole('textbox').fill(phoneNumber);
    await app.getByRole('button', { name: '인증번호 받기' }).click();

    await expect(page.getByText(phoneNumber.slice(1))).toContainText(/\b\d{6}\b/);
  });
});
