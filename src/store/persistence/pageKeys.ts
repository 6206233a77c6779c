import uuid from 'react-native-uuid';
import type { Kind, PageAddress } from './format';

const REVISION_MARK = '~';
const ABOVE_UNLISTED_REVISIONS = 1000;

const prefixOf = (kind: Kind) => `plumbline:${kind}:`;

/** A setting's page has no number, and comes after format 1's pages of settings. */
const pageNumber = ({ name }: PageAddress): number =>
  Number(/\d+/.exec(name)?.[0] ?? Number.MAX_VALUE);

export const keyOf = ({ name, revision }: PageAddress): string =>
  revision > 0 ? name + REVISION_MARK + revision : name;

const addressOf = (name: string, revision: number): PageAddress => ({
  name,
  revision,
  staleKeys: [],
});

export const settingAddress = (setting: string, isListed: boolean): PageAddress =>
  addressOf(prefixOf('settings') + setting, isListed ? 0 : ABOVE_UNLISTED_REVISIONS);

/**
 * Numbered after every known page, whatever the clock says. The random part keeps it off
 * the key of a page that couldn't be listed.
 */
export function newAddress(kind: Kind, last: PageAddress | undefined): PageAddress {
  const number = Math.max(Date.now(), last ? pageNumber(last) + 1 : 1);
  return addressOf(`${prefixOf(kind)}${number}-${uuid.v4().slice(0, 8)}`, 0);
}

/** The pages of one kind in the order that they were made, each at its highest revision. */
export function listPages(kind: Kind, keys: readonly string[]): PageAddress[] {
  const revisions = keys
    .filter((key) => key.startsWith(prefixOf(kind)))
    .map((key) => {
      const [name = key, revision] = key.split(REVISION_MARK);
      return { key, name, revision: Number(revision) || 0 };
    })
    .sort((a, b) => b.revision - a.revision);
  const pages = new Map<string, PageAddress>();
  for (const { key, name, revision } of revisions) {
    const higher = pages.get(name);
    if (higher) {
      higher.staleKeys.push(key);
    } else {
      pages.set(name, addressOf(name, revision));
    }
  }
  return [...pages.values()].sort((a, b) => pageNumber(a) - pageNumber(b));
}
