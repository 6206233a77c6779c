import { render } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { App } from '../src/App';
import { createFakeServices } from './fakes/services';
import { wait } from './perform';

// Jest's ScrollView has no native tag, and Reanimated warns about that.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

/** Launches the app on fake services and fake timers, and returns those services. */
export async function renderApp(overrides) {
  jest.useFakeTimers();
  const services = createFakeServices(overrides);
  render(<App services={services} />);
  await wait(0);
  return services;
}
