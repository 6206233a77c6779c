import fc from 'fast-check';
import {
  aLog,
  aSession,
  format1Values,
  readSaved,
  times,
} from '../../../test/fakes/savedData';
import { createFakeStorage } from '../../../test/fakes/storage';
import { launch } from '../../../test/launchStore';
import { logDeleted, practiceLogged } from '../slices/logs';
import { sessionDeleted, sessionSaved } from '../slices/sessions';
import { RATES, settingsChanged } from '../slices/settings';
import { clearHistory, ensureSaved } from '../thunks';

const never = () => new Promise(() => {});

/** A storage whose calls meet the given fates in turn, and then all work. */
function unreliableStorage(values, fates) {
  const disk = createFakeStorage(Object.fromEntries(values));
  let isKilled = false;
  const withFate =
    (method) =>
    async (...args) => {
      const fate = isKilled ? 'never answers' : (fates.shift() ?? 'works');
      isKilled ||= fate === 'is the last before a kill';
      if (fate === 'never answers') {
        await never();
      } else if (fate.startsWith('lands late')) {
        await new Promise((resolve) => setTimeout(resolve, 45_000));
      }
      const result = fate === 'fails' ? undefined : await disk[method](...args);
      if (/kill|silence/.test(fate)) {
        await never();
      } else if (fate.includes('fail')) {
        throw new Error(fate);
      }
      return result;
    };
  const methods = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];
  return {
    ...disk,
    ...Object.fromEntries(methods.map((name) => [name, withFate(name)])),
  };
}

const fatesOf = (...bad) =>
  fc.array(fc.constantFrom(...bad.flatMap((fate) => ['works', 'works', fate])), {
    maxLength: 20,
    size: 'max',
  });

const edit = fc.record({
  what: fc.constantFrom(
    'create',
    'rename',
    'delete',
    'practise',
    'practise',
    'forget',
    'clear',
    'set',
  ),
  n: fc.integer({ min: 1, max: 60 }),
  thenSave: fc.boolean(),
});

const run = fc.record({
  year: fc.constantFrom(1970, 1999, 2026, 2400),
  readFates: fc.oneof(fc.constant([]), fatesOf('fails')),
  writeFates: fatesOf(
    'fails',
    'lands but reports failure',
    'never answers',
    'lands late',
    'lands late in silence',
    'is the last before a kill',
  ),
  edits: fc.array(edit),
});

function actionsFor({ what, n }, { sessions, logs }, newNumber) {
  const session = sessions[n % sessions.length];
  return {
    create: () => [sessionSaved(aSession(`Session ${newNumber()}`))],
    rename: () =>
      session ? [sessionSaved({ ...session, name: `Name ${newNumber()}` })] : [],
    delete: () => [sessionDeleted(session?.id)],
    practise: () => Array.from({ length: n }, () => practiceLogged(aLog(newNumber()))),
    forget: () => [logDeleted(logs[n % logs.length]?.id)],
    clear: () => [clearHistory],
    set: () => [settingsChanged({ speed: RATES[n % RATES.length] })],
  }[what]();
}

const recordsIn = ({ sessions, logs, settings }) =>
  new Map([
    ...[...sessions, ...logs].map((record) => [record.id, record]),
    ['speed', settings.speed],
  ]);

const FORMAT_1 = {
  sessions: ['Morning', 'Noon', 'Evening'].map((name) => aSession(name)),
  logs: times(60, aLog),
  settings: { speed: 0.75 },
};

it('loses nothing that was acknowledged as saved, whatever fails or hangs and whenever it is killed', async () => {
  jest.useFakeTimers();
  let acknowledgements = 0;

  const holds = async (runs) => {
    /** For each record, its last acknowledged value and each value that it has had since. */
    const allowed = new Map(
      [...recordsIn(FORMAT_1)].map(([id, record]) => [id, [JSON.stringify(record)]]),
    );
    let values = new Map(Object.entries(format1Values(FORMAT_1)));
    let serial = FORMAT_1.logs.length;

    for (const { year, readFates, writeFates, edits } of runs) {
      jest.setSystemTime(Date.UTC(year));
      const fates = [...readFates];
      const storage = unreliableStorage(values, fates);
      const store = await launch(storage);
      fates.splice(0, Infinity, ...writeFates);
      const edited = new Set();

      // A setting that wasn't read is allowed to come back: see docs/storage.md.
      const canSet = !readFates.includes('fails');
      for (const step of edits.filter(({ what }) => canSet || what !== 'set')) {
        const before = recordsIn(store.getState());
        actionsFor(step, store.getState(), () => ++serial).forEach(store.dispatch);
        const after = recordsIn(store.getState());
        for (const id of new Set([...allowed.keys(), ...after.keys()])) {
          const cleared = step.what === 'clear' && id.startsWith('log');
          if (cleared || after.get(id) !== before.get(id)) {
            allowed.set(id, [
              ...(allowed.get(id) ?? [undefined]),
              JSON.stringify(after.get(id)),
            ]);
            edited.add(id);
          }
        }
        if (step.thenSave) {
          const killed = jest.advanceTimersByTimeAsync(30_000);
          if (await Promise.race([store.dispatch(ensureSaved), killed])) {
            edited.forEach((id) => allowed.set(id, allowed.get(id).slice(-1)));
            acknowledgements++;
          }
          await killed;
        }
      }

      values = new Map(storage.values);
      jest.clearAllTimers();
      const found = recordsIn(await readSaved(unreliableStorage(values, [])));
      const lost = [...allowed].filter(
        ([id, options]) => !options.includes(JSON.stringify(found.get(id))),
      );
      expect(lost).toEqual([]);
    }
  };

  await fc.assert(fc.asyncProperty(fc.array(run, { minLength: 3 }), holds), {
    seed: 20_180_101,
    numRuns: 80,
  });
  expect(acknowledgements).toBeGreaterThan(250);
});
