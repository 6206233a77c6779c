import { screen } from '@testing-library/react-native';
import { SEQUENCES } from '../../src/practice/sequences';
import { tap, type } from '../drive';
import { aSession, readSaved, storageWith } from '../fakes/savedData';
import { renderApp } from '../renderApp';

async function createSession() {
  const { storage } = await renderApp({ storage: storageWith() });
  await tap('Create session');
  return storage;
}

it.each(SEQUENCES)('$name fills a draft that saves as it is', async ({ name, items }) => {
  const storage = await createSession();
  await tap(name);
  expect(screen.getAllByLabelText(/^Seconds to hold/)).toHaveLength(items.length);
  expect((await readSaved(storage)).sessions).toEqual([]);

  await tap('Save');
  expect((await readSaved(storage)).sessions).toMatchObject([{ name, items }]);
});

it('keeps a name that was typed, and offers no more once there are poses', async () => {
  await createSession();
  type('Session name', 'Dawn');
  await tap('Sun Salutation');
  expect(screen.getByLabelText('Session name')).toHaveDisplayValue('Dawn');
  expect(screen.queryByText('Wind-down')).toBeNull();
});

it('offers none to a saved session that has been emptied', async () => {
  await renderApp({ storage: storageWith({ sessions: [aSession('Morning', [])] }) });
  await tap('Morning');
  await tap('Edit session');
  expect(screen.getByRole('button', { name: 'Add poses' })).toBeOnTheScreen();
  expect(screen.queryByText('Wind-down')).toBeNull();
});
