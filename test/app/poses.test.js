import { screen } from '@testing-library/react-native';
import { poseStrokes } from '../../src/components/figure/poseStrokes';
import { findPose } from '../../src/poses/library';
import { openPose, openTab, tap, type } from '../drive';
import { aSession, readSaved, storageWith } from '../fakes/savedData';
import { stepIntoView } from '../perform';
import { renderApp } from '../renderApp';

const poseIdsOf = (session) => session.items.map((item) => item.poseId);

it.each(['Mountain', 'Warrior I'])(
  'reaches the camera for %s in five taps from first launch',
  async (name) => {
    const { camera } = await renderApp();
    await tap('I understand and accept responsibility.', 'checkbox');
    await tap('Continue');
    await openTab('Poses');
    await tap(name);
    await tap('Practise this pose');
    expect(camera.isOn()).toBe(true);
  },
);

it('searches as you type, and says when nothing matches', async () => {
  await renderApp({ storage: storageWith() });
  await openTab('Poses');
  type('Search poses', '  WARRIOR 2 ');
  expect(screen.getByText('Warrior II')).toBeOnTheScreen();
  expect(screen.queryByText('Mountain')).toBeNull();

  type('Search poses', 'handstand');
  expect(screen.getByText('No poses found')).toBeOnTheScreen();
  await tap('Clear search');
  expect(screen.getByText('Mountain')).toBeOnTheScreen();
});

it.each([
  ['Lord of the Dance', 'Dancer'],
  ['adho mukha swanasana', 'Downward Dog'],
  ['sid plnak for beginners', 'Side Plank'],
])('lists first for %j the pose that is meant', async (query, name) => {
  await renderApp({ storage: storageWith() });
  await openTab('Poses');
  type('Search poses', query);
  expect(screen.getAllByRole('button', { name: /asana/ })[0]).toHaveTextContent(
    new RegExp(`^${name}`),
  );
});

it('practises both sides unless one is chosen', async () => {
  const services = await renderApp({ storage: storageWith() });
  await openPose('Tree');
  await tap('Practise this pose');
  await stepIntoView(services);
  expect(screen.getByTestId('progress')).toHaveTextContent(/^1\/2/);
});

it.each([
  ['Left', 'Tree, left side', 1],
  ['Both', 'Tree, both sides', 2],
])(
  'logs a practice of one pose under its name and side: %s',
  async (side, sessionName, poseCount) => {
    const services = await renderApp({ storage: storageWith() });
    await openPose('Tree');
    await tap(`Side: ${side}`, 'radio');
    await tap('Practise this pose');
    await stepIntoView(services);
    for (let skipped = 0; skipped < poseCount; skipped++) {
      await tap('Skip');
    }
    expect((await readSaved(services.storage)).logs).toMatchObject([{ sessionName }]);
  },
);

it("shows the chosen side's way in, caution and gentle form, and all its cues when asked", async () => {
  await renderApp({ storage: storageWith() });
  await openPose('Triangle');
  await tap('Side: Right', 'radio');
  const pose = findPose('triangle-right');
  for (const text of [
    pose.stance.line,
    ...pose.wayIn,
    pose.caution.line,
    pose.gentle.line,
  ]) {
    expect(screen.getByText(`${text}.`, { exact: false })).toBeOnTheScreen();
  }
  expect(screen.getByText('Face the phone')).toBeOnTheScreen();
  for (const { d } of poseStrokes(pose, 'gentle')) {
    expect(screen.UNSAFE_queryAllByProps({ d })).not.toHaveLength(0);
  }

  const shownCues = () => pose.cues.filter(({ text }) => screen.queryByText(text));
  expect(shownCues()).toHaveLength(4);
  await tap(/^Show all \d+ cues$/);
  expect(shownCues()).toEqual(pose.cues);
});

it.each([
  ['Warrior I', true],
  ['Warrior II', false],
  ['Mountain', false],
])("says of %s that its side can't be checked: %s", async (name, says) => {
  await renderApp({ storage: storageWith() });
  await openPose(name);
  expect(screen.queryByText(/can't check your side/) !== null).toBe(says);
});

it.each([
  ['the side is changed', [['Side: Left', 'radio']]],
  ['the pose goes elsewhere', [['Add to session…'], ['New session'], ['Back']]],
  ['the pose is practised', [['Practise this pose'], ['Cancel']]],
])('stops saying "Added to Morning" once %s', async (_when, taps) => {
  await renderApp({ storage: storageWith({ sessions: [aSession('Morning')] }) });
  await openPose('Tree');
  await tap('Add to session…');
  await tap('Morning');
  expect(screen.getByRole('alert')).toHaveTextContent('Added to Morning');

  for (const control of taps) {
    await tap(...control);
  }
  expect(screen.getByRole('heading', { name: 'Tree' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('adds to a session only what fits in it', async () => {
  const storage = storageWith({ sessions: [aSession('Long', Array(29).fill('chair'))] });
  await renderApp({ storage });
  await openPose('Tree');
  await tap('Add to session…');
  expect(screen.getByRole('button', { name: /No room/ })).toBeDisabled();

  await tap('Back');
  await tap('Side: Right', 'radio');
  await tap('Add to session…');
  await tap('Long');
  expect(screen.getByRole('alert')).toHaveTextContent('Added to Long');
  const [session] = (await readSaved(storage)).sessions;
  expect(poseIdsOf(session).slice(28)).toEqual(['chair', 'tree-right']);
});

it('starts a new session from a pose', async () => {
  const { storage } = await renderApp({ storage: storageWith() });
  await openPose('Tree');
  await tap('Add to session…');
  await tap('New session');
  type('Session name', 'Balance');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  expect((await readSaved(storage)).sessions.map(poseIdsOf)).toEqual([
    ['tree-left', 'tree-right'],
  ]);
});
