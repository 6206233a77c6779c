import { buildBundle, PLATFORMS } from '../release/buildBundle';
import { weighBundle } from './weighBundle';

const LIMIT_BYTES = 8_850_000;
const PACKAGES_SHOWN = 12;

const args = process.argv.slice(2);
if (args.some((arg) => arg !== '--json')) {
  console.error('Usage: npm run size -- [--json]');
  process.exit(2);
}

const printRow = (figure: string, label: string) =>
  console.log(`${figure.padStart(12)}  ${label}`);

const totals: Record<string, number> = {};
for (const platform of PLATFORMS) {
  const { bytes, packages } = weighBundle(buildBundle(platform));
  for (const [part, size] of Object.entries(bytes)) {
    printRow(size.toLocaleString('en'), part);
  }
  console.log('Heaviest packages, by share of the JavaScript');
  for (const [name, share] of packages.slice(0, PACKAGES_SHOWN)) {
    printRow(`${(share * 100).toFixed(1)}%`, name);
  }
  console.log();

  totals[platform] = bytes.total;
  if (bytes.total > LIMIT_BYTES) {
    console.error(`${platform} is over the limit of ${LIMIT_BYTES} bytes`);
    process.exitCode = 1;
  }
}

if (args.includes('--json')) {
  console.log(JSON.stringify(totals));
}
