import { screen } from '@testing-library/react-native';
import { deletePractice, openTab, relaunch } from '../drive';
import { aLog, storageWith } from '../fakes/savedData';
import { renderApp } from '../renderApp';

test('check 11: one of two logs is left after a delete and a relaunch', async () => {
  const services = await renderApp({
    storage: storageWith({ logs: [aLog(1), aLog(2)] }),
  });
  await openTab('History');
  await deletePractice('Practice 2');

  await relaunch(services);
  await openTab('History');
  expect(screen.getByText('Practice 1')).toBeOnTheScreen();
  expect(screen.queryByText('Practice 2')).toBeNull();
});
