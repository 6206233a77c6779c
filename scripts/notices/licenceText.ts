import { readFileSync } from 'node:fs';

/** An installed copy of each licence, and the part of it that names no one. */
const SPECIMENS: Record<string, { file: string; terms: RegExp }> = {
  'Apache-2.0': {
    file: 'typescript/LICENSE.txt',
    terms: /Apache License.*END OF TERMS AND CONDITIONS/s,
  },
  'BSD-3-Clause': { file: 'qs/LICENSE.md', terms: /Redistribution and use.*DAMAGE\./s },
  MIT: { file: 'react/LICENSE', terms: /Permission is hereby.*SOFTWARE\./s },
};

/** The licence with each paragraph on one line, so that it wraps to any screen. */
export function licenceText(licence: string): string {
  const specimen = SPECIMENS[licence];
  const text = specimen?.terms.exec(
    readFileSync(`node_modules/${specimen.file}`, 'utf8'),
  );
  if (!text) {
    throw new Error(`A package ships under ${licence}. Add its text to ${__filename}`);
  }
  return text[0]
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}
