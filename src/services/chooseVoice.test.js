import { chooseVoice } from './chooseVoice';

const offline = { language: 'en-GB', offline: true };
const unknown = { language: 'en-AU', offline: 'unknown' };
const network = { language: 'en-US', offline: false };
const german = { language: 'de-DE', offline: true };

test('prefers an English voice known to be offline', () => {
  expect(chooseVoice([network, german, unknown, offline])).toBe(offline);
});

test("takes a voice that doesn't say over one that needs the network", () => {
  expect(chooseVoice([network, unknown])).toBe(unknown);
});

test('stays silent when the engine might fall back on a network voice', () => {
  expect(chooseVoice([network])).toBe('none');
  expect(chooseVoice([german, network])).toBe('none');
});

test('leaves the choice to an engine that lists nothing against it', () => {
  expect(chooseVoice([])).toBe('default');
  expect(chooseVoice([german])).toBe('default');
});

test.each(['en', 'EN-gb', 'en_US', 'eng-USA'])('reads %s as English', (language) => {
  expect(chooseVoice([network, { language, offline: true }])).toMatchObject({ language });
});
