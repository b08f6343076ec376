/** Writes assets/licenses.json, which the app's open-source licences screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const FONT_NAMES = ['Epilogue', 'Pretendard'];

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFile = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenseFile
    ? readFileSync(path.join(directory, licenseFile), 'utf8').trim()
    : `https://spdx.org/licenses/${license}.html`;
  return { id: name, license, text };
}

function describeFont(name: string) {
  const text = readFileSync(`assets/fonts/${name}-LICENSE.txt`, 'utf8').trim();
  return { id: name, license: 'OFL-1.1', text };
}

const licenses = [
  ...FONT_NAMES.map(describeFont),
  ...Object.keys(dependencies).map(describePackage),
];
writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
