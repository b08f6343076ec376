import type { Page } from '@playwright/test';
import { BinaryBitmap, Code128Reader, HybridBinarizer, RGBLuminanceSource } from '@zxing/library';
import { PNG } from 'pngjs';

/** Reads the barcode labelled `label` from the pixels on screen, with an independent decoder. */
export async function decodeBarcode(page: Page, label: string): Promise<string> {
  const screenshot = await page.getByRole('img', { name: label }).last().screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  const greenChannel = new Uint8ClampedArray(data.filter((_, index) => index % 4 === 1));
  const bitmap = new BinaryBitmap(
    new HybridBinarizer(new RGBLuminanceSource(greenChannel, width, height)),
  );
  return new Code128Reader().decode(bitmap).getText();
}
