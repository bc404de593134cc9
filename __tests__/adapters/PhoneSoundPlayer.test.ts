import { loadAdapter, loadReactNative } from './support/loadReactNative';

function createHarness(platform) {
  const players = [];
  const findPlayer = key => players.find(player => player.key === key);
  let category = null;
  loadReactNative(platform, {
    RNSound: {
      getDirectories: () => ({ MainBundlePath: '/Tautline.app' }),
      setCategory: (...values) => (category = values),
      prepare: (path, key, _options, onLoad) =>
        players.push({ path, key, category, onLoad, state: 'loading' }),
      play: (key, onEnd) =>
        Object.assign(findPlayer(key), { state: 'playing', onEnd }),
      stop: key => (findPlayer(key).state = 'stopped'),
      release: key => (findPlayer(key).state = 'released'),
    },
  });
  const { PhoneSoundPlayer } = loadAdapter('PhoneSoundPlayer');
  const finishLoading = () =>
    players.forEach(player => player.onLoad(null, {}));
  return { players, finishLoading, soundPlayer: new PhoneSoundPlayer() };
}

test.each([
  ['android', 'siren', ['Alarm', true]],
  ['ios', '/Tautline.app/siren.wav', ['Playback', false]],
])(
  'on %s, loads %s in a category that silent mode does not mute',
  (platform, path, category) => {
    const { players, soundPlayer } = createHarness(platform);
    soundPlayer.play('siren');
    expect(players).toMatchObject([{ path, category }]);
  },
);

test('plays the same sound twice at once', () => {
  const { players, finishLoading, soundPlayer } = createHarness('android');
  soundPlayer.play('siren');
  soundPlayer.play('siren');
  finishLoading();
  expect(players).toMatchObject([{ state: 'playing' }, { state: 'playing' }]);
});

test('releases a player when its sound ends', () => {
  const { players, finishLoading, soundPlayer } = createHarness('ios');
  soundPlayer.play('bell');
  finishLoading();
  players[0].onEnd(true);
  expect(players[0].state).toBe('released');
});

test('stopAll releases a sound that is playing', () => {
  const { players, finishLoading, soundPlayer } = createHarness('ios');
  soundPlayer.play('bell');
  finishLoading();
  soundPlayer.stopAll();
  expect(players[0].state).toBe('released');
});

test('stopAll cancels a sound that is still loading', () => {
  const { players, finishLoading, soundPlayer } = createHarness('android');
  soundPlayer.play('horn');
  soundPlayer.stopAll();
  finishLoading();
  expect(players[0].state).toBe('released');
});
