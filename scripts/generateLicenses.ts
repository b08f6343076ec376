/** Writes assets/licenses.json, which the app's open-source licences screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const ASSETS = [
  { id: 'Epilogue', license: 'OFL-1.1', textPath: 'assets/fonts/Epilogue-LICENSE.txt' },
  { id: 'Pretendard', license: 'OFL-1.1', textPath: 'assets/fonts/Pretendard-LICENSE.txt' },
  { id: 'Mapbox logo', license: 'BSD-3-Clause', textPath: 'assets/map/Mapbox-LICENSE.txt' },
];

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFile = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenseFile
    ? readFileSync(path.join(directory, licenseFile), 'utf8').trim()
    : `https://spdx.org/licenses/${license}.html`;
  return { id: name, license, text };
}

function describeAsset({ id, license, textPath }: (typeof ASSETS)[number]) {
  return { id, license, text: readFileSync(textPath, 'utf8').trim() };
}

const licenses = [...ASSETS.map(describeAsset), ...Object.keys(dependencies).map(describePackage)];
writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
