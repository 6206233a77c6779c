import { switchOnPhone, SYSTEMS } from './native';
import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import { device } from './native/device';
import { endLine, speech } from './native/speech';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const textOf = (lines) => lines.map(({ text }) => text);

async function startVoice(engine) {
  Object.assign(speech, engine);
  const { voice } = createPhoneServices();
  await pass();
  const outcomes = {};
  const say = (text, rate = 1) => {
    void voice.speak(text, rate).then((spoken) => (outcomes[text] = spoken));
    return pass();
  };
  return { voice, say, outcomes };
}

describe.each(SYSTEMS)('on %s', (os) => {
  beforeEach(() => switchOnPhone(os));

  test('a line resolves when it ends, not when it is queued', async () => {
    const { say, outcomes } = await startVoice();
    await say('Stand tall, with your feet together and your arms by your sides');
    await pass(5000);
    expect(outcomes).toEqual({});
    endLine();
    await pass();
    expect(Object.values(outcomes)).toEqual([true]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("speaks English over ducked music, at the engine's idea of the rate", async () => {
    const { say } = await startVoice();
    for (const rate of [0.5, 1, 1.5]) {
      await say('Hold', rate);
    }
    const rates = os === 'ios' ? [0.42, 0.5, 0.58] : [0.5, 1, 1.5];
    expect(speech.said).toMatchObject(
      rates.map((rate) => ({ language: 'en-GB', ducking: true, rate })),
    );
  });

  test('nothing piles up behind a slow line, and "Release" goes first', async () => {
    const { say, outcomes } = await startVoice();
    await say('Slow');
    await Promise.all([say('Stale'), say('Release')]);
    expect(textOf(speech.said)).toEqual(['Slow', 'Release']);
    expect(textOf(speech.queue)).toEqual(['Release']);
    expect(outcomes).toEqual({ Slow: true, Stale: true });
    expect(speech.callsOverlapped).toBe(false);
  });

  test('stop silences the line', async () => {
    const { voice, say, outcomes } = await startVoice();
    await say('Hold');
    voice.stop();
    await pass();
    expect(speech.queue).toEqual([]);
    expect(outcomes).toEqual({ Hold: true });
  });

  test('a line that fails resolves false, and the next is spoken', async () => {
    const { say, outcomes } = await startVoice();
    await say('Hold');
    endLine('onError');
    await pass();
    await say('Release');
    expect(outcomes).toEqual({ Hold: false });
    expect(textOf(speech.queue)).toEqual(['Release']);
  });

  test.each([
    ['starts', false],
    ['ends', true],
  ])('gives up on a line that never %s', async (_, startsLines) => {
    const { say, outcomes } = await startVoice({ startsLines });
    await say('Hold');
    await pass(4000);
    expect(outcomes).toEqual({ Hold: startsLines });
    expect(speech.queue).toEqual([]);
  });

  test('never waits for a missing engine, and finds one installed later', async () => {
    const { say, outcomes } = await startVoice({ hasEngine: false });
    await say('Ready');
    expect(outcomes).toEqual({ Ready: false });

    await pass(10_000);
    speech.hasEngine = true;
    await say('Hold');
    await say('Release');
    expect(outcomes).toEqual({ Ready: false, Hold: false });
    expect(textOf(speech.said)).toEqual(['Release']);
    expect(speech.callsOverlapped).toBe(false);
  });

  test('an engine that lists no voices still speaks', async () => {
    const { say } = await startVoice({ voices: [] });
    await say('Hold');
    expect(speech.said).toMatchObject([{ text: 'Hold', language: 'en' }]);
  });

  test('the chime is released even if it never ends', async () => {
    const { voice } = await startVoice();
    voice.chime();
    await pass(1000);
    expect(device.played).toEqual([expect.stringContaining('chime')]);
    expect(device.players.size).toBe(1);
    await pass(1000);
    expect(device.players.size).toBe(0);
  });

  test("a chime that won't load is passed over", async () => {
    const { voice } = await startVoice();
    device.canLoadSound = false;
    voice.chime();
    await pass(5000);
    expect(device.played).toEqual([]);
  });
});

test("after a chime iOS lets the user's music back up, but cuts no line short", async () => {
  switchOnPhone('ios');
  const { voice, say } = await startVoice();
  voice.chime();
  await say('Next is Tree');
  await pass(2000);
  expect(device.holdsAudio).toBe(true);
  endLine();
  voice.chime();
  await pass(2000);
  expect(device.holdsAudio).toBe(false);
});

describe('the choice of voice', () => {
  const network = { identifier: 'a-network', language: 'en-GB', offline: false };
  const nigerian = { identifier: 'b-local', language: 'en-NG', offline: true };
  const british = { identifier: 'c-local', language: 'en-GB', offline: true };

  async function voiceUsed(os, locale, voices) {
    switchOnPhone(os);
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({ locale });
    const { say } = await startVoice({ voices });
    await say('Hold');
    return speech.said[0];
  }

  test.each([
    ['en-NG', nigerian],
    ['de-DE', british],
  ])('Android in %s takes the nearest offline accent', async (locale, { identifier }) => {
    const used = await voiceUsed('android', locale, [network, nigerian, british]);
    expect(used.voice).toBe(identifier);
  });

  test('Android stays silent with only a network voice', async () => {
    expect(await voiceUsed('android', 'en-GB', [network])).toBeUndefined();
  });

  test("iOS takes the system's voice for the language, never a novelty", async () => {
    const used = await voiceUsed('ios', 'en-US', [
      { identifier: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US' },
    ]);
    expect(used).toMatchObject({ language: 'en-US', voice: undefined });
  });
});
