import type { LibraryEntry } from '../definition';
import { LIBRARY } from '../library';
import { matchPose } from './matchPose';
import { poseNames, type Name } from './poseNames';
import { readQuery, type Word } from './readQuery';

/** Built by the first search, not at launch. */
let index: { entry: LibraryEntry; names: Name[] }[] | undefined;

/** The entries that fit a query best, by any of their names, with the likeliest first. */
export function searchPoses(query: string): LibraryEntry[] {
  const { readings, isOnlyFillers } = readQuery(query);
  const matches = readings.flatMap(matchesOf);
  if (matches.length === 0 && isOnlyFillers) {
    return LIBRARY;
  }
  const leastCost = Math.min(...matches.map(({ cost }) => cost));
  const best = matches
    .filter(({ cost }) => cost === leastCost)
    .sort((a, b) => b.likelihood - a.likelihood);
  return [...new Set(best.map(({ entry }) => entry))];
}

function matchesOf(words: Word[]) {
  index ??= LIBRARY.map((entry) => ({ entry, names: poseNames(entry) }));
  return index.flatMap(({ entry, names }) => {
    const match = matchPose(words, names);
    if (!match) {
      return [];
    }
    // A whole name comes first. After that, the sooner the word shows in a row, the better.
    const shown = names.flatMap(({ tails, isShown }) => (isShown ? tails : []));
    const place = 1 + shown.findIndex((tail) => tail.startsWith(words[0]!.plain));
    const likelihood = (match.hasWholeName ? 2 : 0) + (place > 0 ? 1 / place : 0);
    return { entry, cost: match.cost, likelihood };
  });
}
