import { act, fireEvent, screen } from '@testing-library/react-native';
import { stepIntoView, wait } from '../perform';
import { startSession } from '../startSession';

const outwards = (node) => (node ? [node, ...outwards(node.parent)] : []);

/** A touch that a busy phone aimed at the control before anything else could be drawn. */
function touch(name, pageX) {
  const target = screen.getByRole('button', { name });
  const views = outwards(target).filter(({ type }) => typeof type === 'string');
  const event = { target, nativeEvent: { pageX, pageY: 700 } };
  act(() => {
    if (!views.some(({ props }) => props.onStartShouldSetResponderCapture?.(event))) {
      fireEvent.press(target);
    }
    views.forEach(({ props }) => props.onTouchEnd?.(event));
  });
}

it.each([
  ['120 ms later', 120, 'Skip', 200, '2/3'],
  ['200 ms later, a little to one side', 200, 'Skip', 218, '2/3'],
  ['350 ms later', 350, 'Skip', 200, '3/3'],
  ['at once on the next control', 50, 'Previous', 152, '1/3'],
])('after Skip, a touch %s', async (_when, gapMs, name, pageX, progress) => {
  await stepIntoView(await startSession(['chair', 'mountain', 'goddess']));
  touch('Skip', 200);
  await wait(gapMs);
  touch(name, pageX);
  expect(screen.getByText(progress)).toBeOnTheScreen();
});

it('lets a screen reader press a control that has just been touched', async () => {
  await stepIntoView(await startSession(['chair', 'mountain', 'goddess']));
  touch('Skip', 200);
  fireEvent(screen.getByRole('button', { name: 'Skip' }), 'click', {});
  expect(screen.getByText('3/3')).toBeOnTheScreen();
});
