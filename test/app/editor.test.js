import { act, fireEvent, screen } from '@testing-library/react-native';
import { addPoses, tap, type } from '../drive';
import { aLog, aSession, readSaved, storageWith } from '../fakes/savedData';
import { wait } from '../perform';
import { renderApp } from '../renderApp';

const alerts = () => screen.queryAllByRole('alert').map((alert) => alert.props.children);
const savedItems = async (storage) => (await readSaved(storage)).sessions[0].items;

async function edit(poses) {
  const storage = storageWith({
    sessions: [aSession('Morning', poses)],
    logs: [aLog(1)],
  });
  await renderApp({ storage });
  await tap('Morning');
  await tap('Edit session');
  return storage;
}

it('says what an empty session lacks, and stops once it is put right', async () => {
  await renderApp({ storage: storageWith() });
  await tap('Create session');
  await tap('Save');
  expect(alerts()).toEqual(['Enter a name', 'Add at least one pose']);

  type('Session name', 'Evening');
  expect(alerts()).toEqual(['Add at least one pose']);
});

it('keeps a bad hold time in its field with a message, and reads " 45 " as 45', async () => {
  const storage = await edit(['mountain', 'chair']);
  type('Seconds to hold Chair', '4.5');
  await tap('Save');
  expect(alerts()).toEqual([
    'Enter a whole number from 10 to 300',
    'Check the time for Chair',
  ]);
  expect(screen.getByLabelText('Seconds to hold Chair')).toHaveDisplayValue('4.5');

  type('Seconds to hold Chair', ' 45 ');
  await tap('Save');
  expect(await savedItems(storage)).toMatchObject([
    { durationOverrideSec: null },
    { durationOverrideSec: 45 },
  ]);
});

it('keeps the id, creation time and switches of a session that is renamed', async () => {
  const poses = ['mountain', { poseId: 'chair', enabled: false }];
  const storage = await edit(poses);
  type('Session name', ' MORNING ');
  const updatedAt = new Date().toISOString();
  await tap('Save');
  expect(screen.getByRole('heading', { name: 'MORNING' })).toBeOnTheScreen();
  expect((await readSaved(storage)).sessions).toEqual([
    { ...aSession('Morning', poses), name: 'MORNING', updatedAt },
  ]);
});

it('adds the chosen side of a pose, or both', async () => {
  const storage = await edit([]);
  await tap('Add poses');
  type('Search poses', 'tree');
  for (const side of ['Right', 'Both']) {
    await tap('Tree');
    await tap(side);
  }
  await tap('Done');
  await tap('Save');
  expect((await savedItems(storage)).map((item) => item.poseId)).toEqual([
    'tree-right',
    'tree-left',
    'tree-right',
  ]);
});

it('refuses a 31st pose and says why', async () => {
  const storage = await edit(Array(29).fill('mountain'));
  await tap('Add poses');
  await tap('Chair');
  await tap('Chair');
  expect(alerts()).toEqual(['A session holds up to 30 poses']);
  await tap('Done');
  await tap('Save');
  expect(await savedItems(storage)).toHaveLength(30);
});

it('undoes wrong taps in the picker, latest first, and no more than those', async () => {
  const storage = await edit(['chair', 'goddess']);
  await tap('Add poses');
  for (const name of ['Chair', 'Warrior I', 'Both']) {
    await tap(name);
  }
  expect(alerts()).toEqual(['Added Warrior I, both sides\n5 poses in this session']);
  await tap('Undo');
  expect(alerts()).toEqual(['Added Chair\n3 poses in this session']);
  await tap('Undo');
  expect(screen.queryByText('Undo')).toBeNull();
  await tap('Done');
  await tap('Save');
  expect(await savedItems(storage)).toMatchObject([
    { poseId: 'chair' },
    { poseId: 'goddess' },
  ]);
});

it('marks the poses that are switched off', async () => {
  await edit(['mountain', { poseId: 'chair', enabled: false }]);
  expect(screen.getByLabelText('Chair, off: move or remove')).toHaveTextContent(/Off$/);
  expect(screen.getAllByText('Off')).toHaveLength(1);
});

it('reorders and removes poses with no drag or swipe', async () => {
  const storage = await edit(['mountain', 'chair', 'downward-dog', 'forearm-plank']);
  for (const [pose, action] of [
    ['Mountain', 'Move down'],
    ['Downward Dog', 'Remove pose'],
    ['Forearm Plank', 'Move up'],
  ]) {
    await tap(`${pose}: move or remove`);
    await tap(action);
  }
  await tap('Save');
  expect((await savedItems(storage)).map((item) => item.poseId)).toEqual([
    'chair',
    'forearm-plank',
    'mountain',
  ]);
});

it('makes one session of a double tap on Save', async () => {
  const { storage } = await renderApp({ storage: storageWith() });
  await tap('Create session');
  type('Session name', 'Evening');
  await addPoses('Chair');
  const save = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await wait(100);
  expect((await readSaved(storage)).sessions).toHaveLength(1);
  await tap('Back');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

it('asks before dropping changes, and only then', async () => {
  const storage = await edit();
  await tap('Back');
  await tap('Edit session');

  type('Session name', 'Dawn');
  await tap('Back');
  await tap('Cancel');
  expect(screen.getByLabelText('Session name')).toHaveDisplayValue('Dawn');

  await tap('Back');
  await tap('Discard');
  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  expect((await readSaved(storage)).sessions).toEqual([aSession('Morning')]);
});

it('deletes a session once that is confirmed, and keeps its history', async () => {
  const storage = await edit();
  type('Session name', 'Half an edit');
  await tap('Delete session');
  await tap('Cancel');
  expect((await readSaved(storage)).sessions).toHaveLength(1);

  await tap('Delete session');
  await tap('Delete');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(await readSaved(storage)).toMatchObject({ sessions: [], logs: [aLog(1)] });
});
