import { searchPoses } from './searchPoses';

const idsFor = (query) => searchPoses(query).map(({ id }) => id);

test.each([
  ['  TREE ', ['tree']],
  ['tree pose', ['tree']],
  ['tree po', ['tree']],
  ['Vṛkṣāsana', ['tree']],
  ['warrior 2', ['warrior-2']],
  ['warrior2', ['warrior-2']],
  ['Warrior   II', ['warrior-2']],
  ['warrior two', ['warrior-2']],
  ['warrior i', ['warrior-1']],
  ['III', ['warrior-3']],
  ['virabhadrasana 3', ['warrior-3']],
  ['warrior', ['warrior-1', 'warrior-2', 'reverse-warrior', 'warrior-3']],
  ["child's", ['child']],
  ['Child’s Pose', ['child']],
  ['childs', ['child']],
  ['down dog', ['downward-dog']],
  ['Downward-Facing Dog', ['downward-dog']],
  ['vrikshasana', ['tree']],
  ['Ardha Candrāsana', ['half-moon']],
  ['half-moon', ['half-moon']],
  ['setubandha', ['bridge']],
  ['headstand', []],
  ['[a-z]*', []],
  ['🧘', []],
])('%j finds %j', (query, ids) => {
  expect(idsFor(query)).toEqual(ids);
});

test.each(['', '   '])('%j lists every pose', (query) => {
  expect(idsFor(query)).toHaveLength(24);
});
