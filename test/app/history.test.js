import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, tap } from '../drive';
import { aLog, aResult, aSession, readSaved, storageWith } from '../fakes/savedData';
import { wait } from '../perform';
import { renderApp } from '../renderApp';

async function openHistory(logs) {
  const { storage } = await renderApp({ storage: storageWith({ logs }) });
  await openTab('History');
  return storage;
}

it('lists practices newest first, averaging only the poses that were held', async () => {
  const neverHeld = aResult({ heldSec: 0, score: 0, status: 'skipped' });
  await openHistory([
    aLog(10, {
      results: [
        aResult({ score: 90 }),
        neverHeld,
        aResult({ poseId: 'crow', score: 60 }),
      ],
    }),
    aLog(40, { results: [neverHeld] }),
  ]);
  const [newer, older] = screen.getAllByRole('group');
  expect(newer).toHaveAccessibleName(
    /^Practice 40, \d+ February 2018, .* 5 min, no score$/,
  );
  expect(newer).toHaveTextContent(/–$/);
  expect(older).toHaveAccessibleName(
    /^Practice 10, \d+ January 2018, .* 5 min, score 75$/,
  );
});

it('lets a screen reader delete a practice with no swipe', async () => {
  const storage = await openHistory([aLog(1), aLog(2)]);
  fireEvent(screen.getByRole('group', { name: 'Practice 1' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await wait(100);
  expect((await readSaved(storage)).logs).toEqual([aLog(2)]);
});

it('clears all history once that is confirmed', async () => {
  const storage = await openHistory([aLog(1), aLog(2)]);
  await tap('Clear all');
  await tap('Cancel');
  expect((await readSaved(storage)).logs).toHaveLength(2);

  await tap('Clear all');
  await tap('Clear history');
  expect(screen.getByText('Your practices will appear here.')).toBeOnTheScreen();
  expect([...storage.values.values()].join()).not.toContain('Practice');
});

it('mounts only the first rows of 200 sessions and 3,000 practices', async () => {
  const sessions = Array.from({ length: 200 }, (_, n) => aSession(`Session ${n}`));
  const logs = Array.from({ length: 3000 }, (_, day) => aLog(day));
  await renderApp({ storage: storageWith({ sessions, logs }) });
  expect(screen.getAllByText(/^Session \d/).length).toBeLessThan(30);

  await openTab('History');
  expect(screen.getByText('Practice 2999')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Practice \d/).length).toBeLessThan(30);
});
