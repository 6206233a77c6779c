import { switchOnPhone } from './native';
import { render } from '@testing-library/react-native';
import { GravitySensor } from '../../src/services/phone/GravitySensor';
import { gravity } from './native/gravity';
import { pass } from './showCamera';

test('gravity is read four times a second while mounted, and never left over', async () => {
  switchOnPhone('ios');
  const onReading = jest.fn();
  const reading = { x: 1, y: -9, z: -3 };
  const { unmount } = render(<GravitySensor onReading={onReading} />);
  await pass(100);
  expect(gravity).toMatchObject({ isOn: true, frequency: 4 });

  Object.assign(gravity, reading).onReading();
  await pass(100);
  unmount();
  expect(gravity.isOn).toBe(false);

  render(<GravitySensor onReading={onReading} />);
  await pass(100);
  expect(onReading.mock.calls).toMatchObject([[reading]]);
});
