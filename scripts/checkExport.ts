/** Prints the sizes of the phone export in dist/, and fails if it must not be shipped. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 5 * MEGABYTE;
const MAX_ASSET_BYTES = 6 * MEGABYTE;
const TOOLING_PATH_PATTERN = /^\/?(dev|testing|e2e)\//;
/** One of our Tailwind classes, as a key of NativeWind's compiled rules. */
const COMPILED_RULE_PATTERN = /"bg-canvas":\{n:/;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  console.log(`${label}: ${formatSize(byteCount)} (limit ${formatSize(maxByteCount)})`);
  if (byteCount > maxByteCount) reportFailure(`${label}: the size exceeds the limit.`);
}

function checkSources(platform: string, { sources, sourcesContent }: SourceMap): void {
  for (const source of sources.filter((name) => TOOLING_PATH_PATTERN.test(name))) {
    reportFailure(`${platform} bundle: ${source} is not production code.`);
  }
  if (!sourcesContent.some((content) => COMPILED_RULE_PATTERN.test(content ?? ''))) {
    reportFailure(`${platform} bundle: NativeWind's compiled styles are missing.`);
  }
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  checkSize(`${platform} bundle`, sumFileSizes([bundle]), MAX_BUNDLE_BYTES);
  checkSize(`${platform} assets`, sumFileSizes(assets.map((asset) => asset.path)), MAX_ASSET_BYTES);
  checkSources(platform, readOutputJson(`${bundle}.map`));
}
