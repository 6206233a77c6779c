import { fireEvent, screen } from '@testing-library/react-native';
import { wait } from './perform';
import { renderApp } from './renderApp';

/** Long enough for a dialog to fade and for the store to be written. */
const SETTLE_MS = 300;

export async function tap(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  expect(control).toBeEnabled();
  fireEvent.press(control);
  await wait(SETTLE_MS);
}

export const openTab = (name) => tap(new RegExp(`^${name}, tab`));

export async function toggle(name) {
  const control = screen.getByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await wait(SETTLE_MS);
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** From the session editor. Each name is that of a pose with no sides. */
export async function addPoses(...names) {
  await tap('Add poses');
  for (const name of names) {
    type('Search poses', name);
    await tap(name);
  }
  await tap('Done');
}

export async function openPose(name) {
  await openTab('Poses');
  type('Search poses', name);
  await tap(name);
}

/** Kills the app, and launches it again on what it had stored. */
export function relaunch({ storage }) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({ storage });
}

/** From the Practice tab. */
export async function deleteSession(name) {
  for (const button of [name, 'Edit session', 'Delete session', 'Delete']) {
    await tap(button);
  }
}

/** From History. Swiping needs layout, so test/browser does that for real. */
export async function deletePractice(name) {
  const row = screen.getByRole('button', { name });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await wait(SETTLE_MS);
}
