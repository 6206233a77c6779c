import { adultIn, film } from '../../dev/adult';
import { LIBRARY } from '../../src/poses/library';
import { balances } from './notes/balances';
import { lunges } from './notes/lunges';
import { ideal } from './notes/note';
import { onFloor } from './notes/onFloor';
import { onHands } from './notes/onHands';
import { standing } from './notes/standing';

export const NOTES = { ...standing, ...lunges, ...balances, ...onHands, ...onFloor };

/** A body on each side of a pose, and facing each way. */
export const shotsOf = (entry, { cutOffAt, ...form }, shownAs = entry.id) =>
  entry.sides.flatMap((pose) => {
    const adult = adultIn(shownAs, form);
    return (adult.view === 'side' ? ['left', 'right'] : ['left']).map((facing) => ({
      pose,
      frame: film(adult, { side: pose.side, facing, cutOffAt }),
    }));
  });

/** Every note of every pose, with its `shots`. */
export const CASES = LIBRARY.flatMap((entry) =>
  [ideal('textbook form', {}), ...NOTES[entry.id]].map((note) => ({
    ...note,
    id: entry.id,
    shots: shotsOf(entry, note.form, note.shownAs),
  })),
);
