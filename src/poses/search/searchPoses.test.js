import { LIBRARY } from '../library';
import { OTHER_NAMES } from './otherNames';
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
  ['warrior', ['warrior-1', 'warrior-2', 'warrior-3', 'reverse-warrior']],
  ["child's", ['child']],
  ['Child’s Pose', ['child']],
  ['childs', ['child']],
  ['down dog', ['downward-dog']],
  ['Downward-Facing Dog', ['downward-dog']],
  ['vrikshasana', ['tree']],
  ['Ardha Candrāsana', ['half-moon']],
  ['half-moon', ['half-moon']],
  ['setubandha', ['bridge']],
])('%j finds %j', (query, ids) => {
  expect(idsFor(query)).toEqual(ids);
});

test.each([
  ['dancer', ["Dancer's pose", 'Lord of the Dance', 'natrajasana', 'natraj']],
  [
    'standing-forward-fold',
    ['standing forward bend', 'forward fold', 'standing fwd fold'],
  ],
  ['triangle', ['Extended Triangle', 'tri kon asana', 'thrikonasan']],
  ['boat', ['Paripurna Navasana', 'Naukasana', 'paripoorna nawasana', 'nowkasana']],
  ['bridge', ['Setu Bandhasana', 'how to do the bridge']],
  ['plank', ['plank', 'high plank', 'Kumbhakasana', 'plank for beginners', 'planking']],
  ['forearm-plank', ['elbow plank', 'fore arm plank']],
  ['downward-dog', ['downdog', 'adho mukha swanasana', 'down facing dog', 'dwon dog']],
  ['warrior-1', ['veerabhadrasana', 'first warrior', 'worrier pose', 'veer']],
  ['warrior-2', ['warriorii', 'warrior ll', 'worrior #2, left', 'war 2']],
  ['side-plank', ['vashistasana', 'side', 'plank on the side']],
  ['tree', ['vrixasana', 'brikshasan', 'vrukshaasanam']],
  ['corpse', ['shav', 'shavasan', 'sawasana']],
  ['mountain', ['samastithi', 'moutain']],
  ['low-lunge', ['lundge', 'low lounge']],
  ['goddess', ['godess', 'utkatakonasana']],
  ['chair', ['cha', 'chairpose', 'Chair (Utkatasana)']],
])('%s comes first for %j', (id, queries) => {
  expect(queries.filter((query) => idsFor(query)[0] !== id)).toEqual([]);
});

test.each([
  [
    'nonsense',
    ['asdf', 'qwerty', 'xyz', 'zzzz', '123', '[a-z]*', '🧘', 'x'.repeat(9999)],
  ],
  ['everyday words', ['banana', 'test', 'car', 'hot dog', 'the quick brown fox']],
  ['words a letter from a name', ['cancer', 'fridge', 'goat', 'plant', 'fountain']],
  ['words near part of one', ['water', 'house', 'night', 'never', 'food', 'morning']],
  ['words that sound like part of one', ['see', 'wash', 'soul', 'sheet', 'candy']],
  ['other poses', ['headstand', 'crow', 'half pigeon', 'standing split', 'happy baby']],
  ['their Sanskrit names', ['halasana', 'bakasana', 'dhanurasana', 'shalabhasana']],
])('nothing is found for %s', (_kind, queries) => {
  expect(queries.filter((query) => idsFor(query).length > 0)).toEqual([]);
});

test.each(['', '   ', 'yog', 'yoga poses'])('%j lists every pose', (query) => {
  expect(searchPoses(query)).toBe(LIBRARY);
});

describe.each(LIBRARY)('$id', ({ id, sides: [pose] }) => {
  const listed = [pose.name, pose.sanskritName];
  const names = [...listed, ...OTHER_NAMES[id].split(', ')];
  const missed = (queries) => queries.filter((query) => !idsFor(query).includes(id));

  it('stays listed at every letter of each of its names, spaced or not', () => {
    const typing = names
      .flatMap((name) => [`${name} pose`, name.replaceAll(' ', '')])
      .flatMap((text) => [...text].map((_, at) => text.slice(0, at + 1)))
      // On the way to Warrior II lies another pose's whole name.
      .filter((text) => !text.endsWith('I'));
    expect(missed(typing)).toEqual([]);
  });

  it('is found after any one slip', () => {
    const slips = listed
      .map((name) => name.replace(/ I+$/, ''))
      .flatMap((name) =>
        [...name].flatMap((letter, at) => {
          const [before, after] = [name.slice(0, at), name.slice(at + 1)];
          return [
            before + after,
            `${before}z${after}`,
            `${before}z${letter}${after}`,
            before + after.slice(0, 1) + letter + after.slice(1),
          ];
        }),
      );
    expect(missed(slips)).toEqual([]);
  });
});
