import { FORMAT_VERSION, type PageContents } from './format';

/** No name can imitate this, since JSON escapes the quotes in a string. */
const RECORD_START = /(?=\{"id":)/;
const PUNCTUATION = /^(\{"version":\d,"records":\[|,|\]\})?$/;

export const printPage = ({ records, damaged }: PageContents<object>): string =>
  JSON.stringify({
    version: FORMAT_VERSION,
    // Puts the id first, where it marks the start of a record.
    records: records.map((record) => ({ id: undefined, ...record })),
    damaged: damaged.length > 0 ? damaged : undefined,
  });

function parseObject(text: string): Record<string, unknown> | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The object that a text starts with, if it is whole, and then the rest of the text. */
function splitOffObject(text: string): unknown[] {
  for (let end = text.lastIndexOf('}'); end > 0; end = text.lastIndexOf('}', end - 1)) {
    const object = parseObject(text.slice(0, end + 1));
    if (object) {
      return [object, text.slice(end + 1)];
    }
  }
  return [text];
}

/** Reads a broken page a record at a time. What isn't JSON comes back as text. */
const salvage = (text: string): unknown[] =>
  text
    .split(RECORD_START)
    .flatMap(splitOffObject)
    .filter((piece) => typeof piece !== 'string' || !PUNCTUATION.test(piece));

export function parsePage<T>(
  text: string | null,
  isRecord: (value: unknown) => value is T,
): PageContents<T> {
  if (text === null) {
    return { records: [], damaged: [], fault: 'unreadable' };
  }
  const { version, records: listed, damaged: earlier = [] } = parseObject(text) ?? {};
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { records: [], damaged: [], fault: 'newer' };
  }
  const isWhole = Array.isArray(listed);
  const page: PageContents<T> = {
    records: [],
    damaged: [earlier].flat(),
    ...(isWhole ? { fault: null, version } : { fault: 'damaged' }),
  };
  for (const piece of isWhole ? listed : salvage(text)) {
    if (isRecord(piece)) {
      // Or the first change would wait for Immer to freeze the whole history, deeply.
      page.records.push(Object.freeze(piece));
    } else {
      page.damaged.push(piece);
      page.fault = 'damaged';
    }
  }
  return page;
}
