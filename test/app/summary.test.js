import { screen } from '@testing-library/react-native';
import { findPose } from '../../src/poses/library';
import { openTab, tap } from '../drive';
import { aLog, aResult, aSession, storageWith } from '../fakes/savedData';
import { stepIntoView } from '../perform';
import { renderApp } from '../renderApp';

async function openSummary(fields) {
  await renderApp({ storage: storageWith({ logs: [aLog(1, fields), aLog(2)] }) });
  await openTab('History');
  await tap(/^Practice 1/);
}

it.each(['Back', 'Done'])(
  'opens from a row of History, and %s returns there',
  async (way) => {
    await openSummary({ poseCount: 5, practisedSec: 26 });
    expect(screen.getByText(/^Practice 1\s\d January 2018/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
    expect(screen.getByText('26 s')).toBeOnTheScreen();

    await tap(way);
    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  },
);

it('shows the gentle form, the longest hold and the one thing to work on', async () => {
  const [cue] = findPose('tree-left').cues;
  const details = { gentle: true, longestHoldSec: 6.8, cueId: cue.id };
  await openSummary({ results: [aResult({ poseId: 'tree-left', ...details })] });
  expect(screen.getByRole('group')).toHaveAccessibleName(
    `Tree, left side, 30 of 30 s, Gentle form, Longest hold 6 s, score 80. To work on: ${cue.text}`,
  );
  expect(screen.getByText(/Gentle form\sLongest hold 6 s/)).toBeOnTheScreen();
  expect(screen.getByText(`To work on: ${cue.text}`)).toBeOnTheScreen();
});

it('shows nothing for a cue that is no longer known, or a detail that a log lacks', async () => {
  await openSummary({
    endedAt: '2018-01-02T21:00:26.000Z',
    results: [
      aResult({ cueId: 'retired' }),
      aResult({ poseId: 'tree-left', heldSec: 7, status: 'stopped' }),
    ],
  });
  const [mountain, tree] = screen.getAllByRole('group');
  expect(mountain).toHaveTextContent('Mountain30 of 30 s80');
  expect(tree).toHaveTextContent('Tree, left side7 of 30 s · Stopped80');
  expect(screen.getByText('Time elapsed')).toBeOnTheScreen();
  expect(screen.getByText('9 h')).toBeOnTheScreen();
  expect(screen.queryByText('1 of 2')).toBeNull();
});

it('shows a hold of under a second, since it has a score', async () => {
  await openSummary({ results: [aResult({ heldSec: 0.4, status: 'skipped' })] });
  expect(screen.getByText('0.4 of 30 s · Skipped')).toBeOnTheScreen();
});

it('lists "Practise only this" in History under its pose and side', async () => {
  const sessions = [aSession('Morning', ['mountain', 'tree-right'])];
  const services = await renderApp({ storage: storageWith({ sessions }) });
  await tap('Morning');
  await tap(/^Tree/);
  await tap('Practise only this');
  await stepIntoView(services);
  await tap('Stop');
  await tap('Done');
  await openTab('History');
  expect(screen.getByRole('button', { name: 'Tree, right side' })).toHaveTextContent(
    /0 of 1 completed/,
  );
});
