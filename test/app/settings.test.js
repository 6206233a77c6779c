import { fireEvent, screen } from '@testing-library/react-native';
import { NOTICES } from '../../src/legal/notices';
import { openTab, relaunch, tap, toggle } from '../drive';
import { aSession, storageWith } from '../fakes/savedData';
import { stepIntoView } from '../perform';
import { renderApp } from '../renderApp';

async function openSettings() {
  const sessions = [aSession('Morning', [{ poseId: 'chair', durationOverrideSec: 60 }])];
  const services = await renderApp({ storage: storageWith({ sessions }) });
  await openTab('Settings');
  return services;
}

async function relaunchAndPractise(before) {
  const services = await relaunch(before);
  await tap('Morning');
  await tap('Start');
  await stepIntoView(services);
  return services;
}

const skeleton = () => screen.queryByTestId('skeleton', { includeHiddenElements: true });

it('uses the chosen speed, voice rate and camera after a relaunch', async () => {
  const services = await openSettings();
  await tap('Speed: 0.75×', 'radio');
  await tap('Voice rate: 1.25×', 'radio');
  await tap('Camera: Back', 'radio');
  expect(screen.getByRole('radio', { name: 'Camera: Back' })).toBeChecked();

  const { camera, voice } = await relaunchAndPractise(services);
  expect(screen.getByText('80')).toBeOnTheScreen();
  expect(voice.speak).toHaveBeenCalledWith('Ready', 1.25);
  expect(camera.view.facing).toBe('back');
  expect(skeleton()).not.toBeNull();
});

it('keeps the voice and the overlay off after a relaunch', async () => {
  const services = await openSettings();
  await toggle('Voice');
  await toggle('Skeleton overlay');

  const { voice } = await relaunchAndPractise(services);
  expect(screen.getByText('60')).toBeOnTheScreen();
  expect(voice.heard).toEqual([]);
  expect(skeleton()).toBeNull();
});

it('switches the voice by its label, and then neither promises speech nor offers a rate', async () => {
  await openSettings();
  fireEvent.press(screen.getByText('Voice'));
  expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
  expect(screen.queryByText(/spoken/)).toBeNull();
  expect(screen.getByRole('radio', { name: 'Voice rate: 1×' })).toBeDisabled();

  await toggle('Voice');
  expect(screen.getByText(/spoken/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Voice rate: 1×' })).toBeEnabled();
});

it('shows the safety notice again, and continues to Practice', async () => {
  await openSettings();
  await tap('Show safety notice');
  expect(screen.getByText('See a physician first')).toBeOnTheScreen();
  await tap('Continue');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

it('shows the terms, and the third-party notices from there', async () => {
  await openSettings();
  await tap('Terms of use');
  expect(screen.getByText('What is kept, and where')).toBeOnTheScreen();
  await tap('Third-party notices');
  expect(screen.getByText(NOTICES[0].works[0].name)).toBeOnTheScreen();
});
