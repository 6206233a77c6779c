import { screen } from '@testing-library/react-native';
import { tap } from './drive';
import { aSession, storageWith } from './fakes/savedData';
import { renderApp } from './renderApp';

/** Launches the app with one saved session of these poses, and presses its Start. */
export async function startSession(poses, { settings, ...overrides } = {}) {
  const storage = storageWith({ sessions: [aSession('Morning', poses)], settings });
  const services = await renderApp({ storage, ...overrides });
  await tap(/^Morning/);
  await tap('Start');
  return services;
}

export const timerReads = () => screen.getByRole('timer').props['aria-label'];
