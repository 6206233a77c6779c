import type { LicenceNotice } from '../../src/legal/notices';
import type { Package } from '../release/packageOf';
import { describePackage } from './describePackage';
import { licenceText } from './licenceText';
import { NATIVE_WORKS } from './nativeWorks';

export const NOTICES_FILE = 'src/legal/notices.json';

/** What the notices file should hold: each licence once, with the works under it. */
export function writeUpNotices(packages: Package[]): string {
  const works = [...NATIVE_WORKS, ...packages.map(describePackage)];
  const licences = new Set(works.map(({ licence }) => licence));
  const notices: LicenceNotice[] = [...licences].map((licence) => ({
    licence,
    works: works
      .filter((work) => work.licence === licence)
      .map(({ name, copyright }) => ({ name, copyright })),
    text: licenceText(licence),
  }));
  return `${JSON.stringify(notices, null, 2)}\n`;
}
