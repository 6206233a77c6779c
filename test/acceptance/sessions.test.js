import { screen } from '@testing-library/react-native';
import { poseBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { addPoses, tap, type } from '../drive';
import { aSession, readSaved, storageWith } from '../fakes/savedData';
import { FRAME, perform, stepIntoView } from '../perform';
import { renderApp } from '../renderApp';

test('check 3: a new session is listed with its poses and its minutes at 1×', async () => {
  await renderApp({ storage: storageWith() });
  await tap('Create session');
  type('Session name', 'Morning');
  await addPoses('Mountain', 'Chair', 'Downward Dog');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  await tap('Back');

  const [a, b, c] = ['mountain', 'chair', 'downward-dog'].map(
    (id) => findPose(id).idealDurationSec,
  );
  const minutes = Math.ceil((a + 8 + b + 8 + c) / 60);
  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(screen.getByText(`3 poses · ${minutes} min`)).toBeOnTheScreen();
});

test('check 4: a duplicate name gets a validation error, and nothing is saved', async () => {
  const storage = storageWith({ sessions: [aSession('Morning')] });
  await renderApp({ storage });
  await tap('New session');
  type('Session name', ' morning ');
  await addPoses('Chair');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have a session with this name',
  );
  expect(screen.getByLabelText('Session name').props.value).toBe(' morning ');
  expect((await readSaved(storage)).sessions).toEqual([aSession('Morning')]);
});

test('check 8: "Practise only this" practises one pose, and Summary lists one result', async () => {
  const chair = { poseId: 'chair', durationOverrideSec: 10 };
  const poses = ['mountain', chair, 'tree-left', 'tree-right', 'downward-dog'];
  const storage = storageWith({ sessions: [aSession('Morning', poses)] });
  const services = await renderApp({ storage });
  await tap('Morning');
  await tap('Chair');
  await tap('Practise only this');

  await stepIntoView(services);
  expect(screen.getByTestId('progress')).toHaveTextContent(/^1\/1/);
  await perform(services, poseBody(findPose('chair'), FRAME), 12_000);

  expect(screen.getByText('Summary')).toBeOnTheScreen();
  expect(screen.getByRole('group')).toHaveAccessibleName(
    /^Chair, 10 of 10 s, score \d+$/,
  );
  expect(await readSaved(storage)).toMatchObject({
    sessions: [aSession('Morning', poses)],
    logs: [{ results: [{ poseId: 'chair', status: 'completed' }] }],
  });
});
