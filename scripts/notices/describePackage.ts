import { readdirSync, readFileSync } from 'node:fs';
import type { Package } from '../release/packageOf';
import { readManifest } from '../release/readManifest';
import { META, type Work } from './nativeWorks';

const COPYRIGHT_LINE = /copyright (\(c\)|©|\d).*/gi;

/** React Native's own small packages have neither a licence file nor an author. */
const PART_OF_REACT_NATIVE = /^(@react-native\/|metro-)/;

export function describePackage({ name, folder }: Package): Work {
  const { license = 'no licence', author } = readManifest(folder);
  const lines = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .flatMap(
      (file) => readFileSync(`${folder}/${file}`, 'utf8').match(COPYRIGHT_LINE) ?? [],
    );
  const owner = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author?.name;
  const otherwise = PART_OF_REACT_NATIVE.test(name)
    ? META
    : `Copyright ${owner ?? `the authors of ${name}`}`;
  return { name, licence: license, copyright: lines.join('\n') || otherwise };
}
