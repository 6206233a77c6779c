import { writeFileSync } from 'node:fs';
import { buildRelease, shippedPackages } from '../release/buildRelease';
import { NOTICES_FILE, writeUpNotices } from './writeUpNotices';

writeFileSync(NOTICES_FILE, writeUpNotices(shippedPackages(buildRelease())));
console.log(`Wrote ${NOTICES_FILE}`);
