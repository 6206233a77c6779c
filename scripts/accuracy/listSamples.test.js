import { scratchFolder } from '../../test/scratchFolder';
import { listSamples } from './listSamples';

const { at, put } = scratchFolder();
const label = (kind, ...labels) => put(`${kind}/labels.json`, JSON.stringify(labels));

test('takes what is there, passes over stray files and names what it leaves out', () => {
  ['tree/a.PNG', 'empty/b.png', 'headstand/c.png', 'notes.txt', 'tree/._a.png'].forEach(
    (file) => put(`photos/${file}`, ''),
  );
  label('clips', { file: 'gone.mp4', pose: 'tree' });
  label('traces', { file: 'a.json', pose: 'crow', fault: null });

  expect(listSamples(at())).toEqual({
    people: [{ label: 'tree', file: at('photos/tree/a.PNG') }],
    emptyRooms: [{ label: 'empty', file: at('photos/empty/b.png') }],
    clips: [],
    traces: [],
    notes: ['headstand', 'gone.mp4', 'crow'].map((name) => expect.stringContaining(name)),
  });
});

test.each([
  ['tree', undefined, ['tree-left', 'tree-right']],
  ['tree', 'right', ['tree-right']],
  ['plank', 'right', ['plank']],
])('a clip of %s with side %s is judged as %j', (pose, side, ids) => {
  put('clips/a.mp4', '');
  label('clips', { file: 'a.mp4', pose, side });
  expect(listSamples(at()).clips[0].sides.map(({ id }) => id)).toEqual(ids);
});

test('a wrong path and an empty folder each get their own error', () => {
  expect(() => listSamples(at('nowhere'))).toThrow('There is no folder');
  expect(() => listSamples(at())).toThrow('Found no samples');
});

test.each([
  ['clips', { in: [[5, 2]] }, /labels.json.*ends before it starts/],
  ['clips', { side: 'both' }, /labels.json.*side must be one of/],
  ['traces', {}, /labels.json.*fault must be defined/],
])('a label in %s with %j is refused', (kind, fields, message) => {
  label(kind, { file: 'a', pose: 'tree', ...fields });
  expect(() => listSamples(at())).toThrow(message);
});
