import { LIBRARY } from '../../../src/poses/library';
import { MENDING_CUES } from './mendingCues';

test.each(Object.entries(MENDING_CUES))(
  '%s has every cue listed for it',
  (id, faults) => {
    for (const { cues } of LIBRARY.find((entry) => entry.id === id).sides) {
      expect(cues.map((cue) => cue.id)).toEqual(
        expect.arrayContaining(Object.values(faults).flat()),
      );
    }
  },
);
