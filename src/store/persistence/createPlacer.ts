import { shallowEqual } from 'react-redux';
import { changePage, newPage, RECORDS_PER_PAGE, recordsOn, type Page } from './format';
import { newAddress } from './pageKeys';

type Listed = { id: string };

const byId = (records: Listed[]) => new Map(records.map((record) => [record.id, record]));

/** Returns a function that brings the pages of one kind into line with its records. */
export function createPlacer(kind: keyof typeof RECORDS_PER_PAGE, pages: Page<Listed>[]) {
  let placed = recordsOn(pages);

  function add(record: Listed) {
    const last = pages.at(-1);
    if (last && !last.fault && last.records.length < RECORDS_PER_PAGE[kind]) {
      changePage(last, { records: [...last.records, record] });
    } else {
      pages.push(newPage(newAddress(kind, last), [record]));
    }
  }

  return (records: Listed[]): void => {
    // A practice in progress is the last log, so its saves look at one page only.
    let unchanged = 0;
    while (unchanged < records.length && records[unchanged] === placed[unchanged]) {
      unchanged++;
    }
    const unplaced = byId(records.slice(unchanged));
    const inDoubt = byId(placed.slice(unchanged));
    for (const page of [...pages].reverse()) {
      if (inDoubt.size === 0) {
        break;
      }
      const current = page.records.flatMap((old) => {
        const now = inDoubt.delete(old.id) ? unplaced.get(old.id) : old;
        unplaced.delete(old.id);
        return now ?? [];
      });
      if (!shallowEqual(current, page.records)) {
        changePage(page, { records: current });
      }
    }
    unplaced.forEach(add);
    placed = records;
  };
}
