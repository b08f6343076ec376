/**
 * Writes lib/api/requestLimits.ts, the limits that forms validate, from the server's OpenAPI file.
 * With `--check` it writes nothing, and fails if the file is out of date.
 */
import { readFileSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'lib/api/requestLimits.ts';

type Keyword = 'minLength' | 'maxLength' | 'minItems' | 'maxItems' | 'minimum' | 'maximum';
type Property = Partial<Record<Keyword, number>>;
type Schemas = Record<string, { properties?: Record<string, Property> }>;

function listPropertyLimits(properties: Record<string, Property>) {
  return Object.entries(properties).flatMap(([name, property]) => {
    const min = property.minLength ?? property.minItems ?? property.minimum ?? 0;
    const max = property.maxLength ?? property.maxItems ?? property.maximum;
    return max === undefined ? [] : [[name, { min, max }] as const];
  });
}

async function renderModule(): Promise<string> {
  const schemas: Schemas = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components
    .schemas;
  const schemaLimits = Object.entries(schemas).flatMap(([name, { properties = {} }]) => {
    const limits = listPropertyLimits(properties);
    return limits.length === 0 ? [] : [[name, Object.fromEntries(limits)]];
  });
  const source = `// Generated from server/openapi.json by \`npm run generate:api\`. Do not edit.

    /** By request schema and field: a number's range, a text's length or an array's item count. */
    export const REQUEST_LIMITS = ${JSON.stringify(Object.fromEntries(schemaLimits))};`;
  return format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH });
}

async function main() {
  const source = await renderModule();
  if (!process.argv.includes('--check')) return writeFileSync(OUTPUT_PATH, source);
  if (source !== readFileSync(OUTPUT_PATH, 'utf8'))
    throw new Error(`${OUTPUT_PATH} is out of date. Run: npm run generate:api`);
}

void main();
