import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { COLOR_TOKENS } from '@/constants/colors';

const { border: BACKGROUND_COLOR, text: TEXT_COLOR } = COLOR_TOKENS.light;
const SHEET_WIDTH = 1700;
const GAP = 20;

interface ContactSheetOptions {
  imagePaths: string[];
  imageWidth: number;
  /** Sheets are written to `<outputPrefix>-1.png`, `<outputPrefix>-2.png` and so on. */
  outputPrefix: string;
}

function renderFigure(imagePath: string, width: number): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<div>${path.parse(imagePath).name}<br>
    <img src="${source}" width="${width}" style="margin-top:6px;border-radius:24px"></div>`;
}

export async function writeContactSheets(browser: Browser, options: ContactSheetOptions) {
  const imagePaths = options.imagePaths.filter((imagePath) => existsSync(imagePath));
  const imagesPerSheet = Math.floor(SHEET_WIDTH / (options.imageWidth + GAP));
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } });

  for (let index = 0; index * imagesPerSheet < imagePaths.length; index += 1) {
    const figures = imagePaths
      .slice(index * imagesPerSheet, (index + 1) * imagesPerSheet)
      .map((imagePath) => renderFigure(imagePath, options.imageWidth));
    await page.setContent(`<main style="display:inline-flex;gap:${GAP}px;padding:${GAP}px;
      background:${BACKGROUND_COLOR};color:${TEXT_COLOR};font:bold 15px sans-serif">
      ${figures.join('')}</main>`);
    const outputPath = `${options.outputPrefix}-${index + 1}.png`;
    await page.locator('main').screenshot({ path: outputPath, scale: 'css' });
  }
  await page.close();
}
