import { act, screen, within } from '@testing-library/react-native';
import { openTab, tap } from '../drive';
import { aLog, aResult, aSession, readSaved, storageWith } from '../fakes/savedData';
import { renderApp } from '../renderApp';

async function openHistory(logs) {
  const { storage } = await renderApp({ storage: storageWith({ logs }) });
  await openTab('History');
  return storage;
}

const rows = () => screen.getAllByRole('button', { name: /^Practice \d+$/ });
const stopped = aResult({ heldSec: 0, score: 0, status: 'stopped' });

function expectToShow(row, ...texts) {
  texts.forEach((text) => expect(within(row).getByText(text)).toBeOnTheScreen());
}

afterEach(() => Intl.DateTimeFormat.mockRestore?.());

it('lists practices by date, weighting each score by the time held', async () => {
  const results = [
    aResult({ heldSec: 30, score: 90 }),
    aResult({ poseId: 'crow', heldSec: 2, score: 10, status: 'skipped' }),
    stopped,
  ];
  await openHistory([
    aLog(40, { results: [stopped], poseCount: 1, practisedSec: 26 }),
    aLog(10, { results, poseCount: 11, practisedSec: 130 }),
  ]);
  const [newer, older] = rows();
  expectToShow(newer, 'Practice 40', '26 s', '0 of 1 completed', '–');
  expectToShow(older, 'Practice 10', '2 min 10 s', '1 of 11 completed', '85');
});

it('gives long durations in hours', async () => {
  const lengths = {
    0: '0 s',
    60: '1 min',
    3599: '59 min 59 s',
    3600: '1 h',
    4530: '1 h 15 min',
  };
  await openHistory(
    Object.keys(lengths).map((sec, day) => aLog(day, { practisedSec: Number(sec) })),
  );
  for (const length of Object.values(lengths)) {
    expect(screen.getByText(length)).toBeOnTheScreen();
  }
});

it('claims no more than a log from format 1 knows', async () => {
  await openHistory([aLog(1, { results: [aResult(), stopped] }), aLog(2)]);
  const [finished, cutShort] = rows();
  expectToShow(finished, '5 min elapsed', '1 of 1 completed');
  expectToShow(cutShort, '5 min elapsed', '1 completed');
});

it('follows a change of time zone, on a return to the app or to the tab', async () => {
  const { DateTimeFormat } = Intl;
  let timeZone = 'Europe/London';
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_locale, options) =>
      DateTimeFormat('en-GB', { timeZone, ...options }),
    );
  const { setForeground } = await renderApp({
    storage: storageWith({ logs: [aLog(30)] }),
  });
  await openTab('History');
  expectToShow(rows()[0], 'Wed', '31', /^12:00/);

  timeZone = 'Pacific/Auckland';
  act(() => setForeground(true));
  expectToShow(rows()[0], 'Thu', '1', /^0?1:00/);
  expect(screen.getByRole('heading', { name: 'February 2018' })).toBeOnTheScreen();

  await openTab('Settings');
  timeZone = 'America/New_York';
  await openTab('History');
  expectToShow(rows()[0], 'Wed', '31', /^0?7:00/);
});

it('clears all history once that is confirmed', async () => {
  const storage = await openHistory([aLog(1), aLog(2)]);
  await tap('Clear all');
  await tap('Cancel');
  expect((await readSaved(storage)).logs).toHaveLength(2);

  await tap('Clear all');
  await tap('Clear history');
  expect(screen.getByText('Your practices will appear here.')).toBeOnTheScreen();
  expect(storage.text()).not.toContain('Practice');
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
