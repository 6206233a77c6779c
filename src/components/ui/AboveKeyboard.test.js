import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const emit = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

it.each([
  ['ios', ['Will', 'Did'], 800],
  // On hiding, Android reports the height between its bars, not the window's bottom.
  ['android', ['Did'], 728],
])(
  'makes room for the keyboard on %s, and gives it all back',
  async (os, phases, hiddenY) => {
    jest.replaceProperty(Platform, 'OS', os);
    render(<AboveKeyboard />);
    fireEvent(screen.root, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: 800 } },
    });

    for (const phase of phases) {
      await emit(`keyboard${phase}Show`, 500);
      expect(screen.root).toHaveStyle({ paddingBottom: 300 });
    }
    for (const phase of phases) {
      await emit(`keyboard${phase}Hide`, hiddenY);
    }
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  },
);
