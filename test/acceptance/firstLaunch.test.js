import { screen } from '@testing-library/react-native';
import { openTab, relaunch, tap } from '../drive';
import { readSaved, storageWith } from '../fakes/savedData';
import { renderApp } from '../renderApp';

test('check 1: the safety notice shows, and Continue is disabled until the box is ticked', async () => {
  const services = await renderApp();
  for (const advice of [
    /physician/,
    /injuries, recent surgery or medical conditions/,
    /feel pain/,
    /your own safety/,
  ]) {
    expect(screen.getByText(advice)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.queryByText('No sessions yet')).toBeNull();

  await tap('I understand and accept responsibility.', 'checkbox');
  const acceptedAt = new Date().toISOString();
  await tap('Continue');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect((await readSaved(services.storage)).settings.safetyAcceptedAt).toBe(acceptedAt);

  await relaunch(services);
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('check 2: Practice and History start empty, with no sample sessions', async () => {
  await renderApp({ storage: storageWith() });
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create session' })).toBeEnabled();

  await openTab('History');
  expect(screen.getByText('Your practices will appear here.')).toBeOnTheScreen();
});
