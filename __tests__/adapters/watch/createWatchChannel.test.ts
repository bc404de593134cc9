import { loadAdapter, loadReactNative } from '../support/loadReactNative';
import { createTurboEvent, mockTurboModule } from '../support/mockTurboModule';

function mockMissingModule(packageName) {
  jest.doMock(packageName, () => {
    throw new Error(`The native module of ${packageName} could not be found`);
  });
}

const createChannel = () =>
  loadAdapter('watch/createWatchChannel').createWatchChannel();

describe('on Android', () => {
  function createHarness() {
    loadReactNative('android');
    mockMissingModule('react-native-watch-connectivity');
    const native = mockTurboModule('@tautline/wear-messaging', {
      countConnectedNodes: jest.fn(),
      countNodesWithApp: jest.fn(),
      sendMessage: jest.fn(() => Promise.reject(new Error('API_UNAVAILABLE'))),
      startListening: jest.fn(),
      onMessage: createTurboEvent(),
    });
    return { native, channel: createChannel() };
  }

  test.each([
    [0, 0, 'notPaired'],
    [1, 0, 'appNotInstalled'],
    [0, 1, 'installed'],
  ])(
    '%i connected nodes and %i with the app mean %s',
    async (connectedCount, appCount, availability) => {
      const { native, channel } = createHarness();
      native.countConnectedNodes.mockResolvedValue(connectedCount);
      native.countNodesWithApp.mockResolvedValue(appCount);
      expect(await channel.getAvailability()).toBe(availability);
    },
  );

  test('an unavailable Wearable API means not paired', async () => {
    const { native, channel } = createHarness();
    native.countNodesWithApp.mockRejectedValue(new Error('API_UNAVAILABLE'));
    expect(await channel.getAvailability()).toBe('notPaired');
  });

  test('sends the text unchanged', () => {
    const { native, channel } = createHarness();
    channel.sendMessage('{"a":1}');
    expect(native.sendMessage).toHaveBeenCalledWith('{"a":1}');
  });

  test('starts listening when it gets a listener', () => {
    const { native, channel } = createHarness();
    const listener = jest.fn();
    native.startListening.mockImplementation(() => native.onMessage.emit('{}'));
    channel.onMessage(listener);
    expect(listener).toHaveBeenCalledWith('{}');
  });
});

describe('on iOS', () => {
  function createHarness() {
    loadReactNative('ios');
    mockMissingModule('@tautline/wear-messaging');
    const library = {
      getIsPaired: jest.fn(),
      getIsWatchAppInstalled: jest.fn(),
      sendMessage: jest.fn(),
      watchEvents: { addListener: jest.fn() },
    };
    jest.doMock('react-native-watch-connectivity', () => library);
    return { library, channel: createChannel() };
  }

  test.each([
    [false, false, 'notPaired'],
    [true, false, 'appNotInstalled'],
    [true, true, 'installed'],
  ])(
    'paired %s and installed %s mean %s',
    async (isPaired, isInstalled, availability) => {
      const { library, channel } = createHarness();
      library.getIsPaired.mockResolvedValue(isPaired);
      library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
      expect(await channel.getAvailability()).toBe(availability);
    },
  );

  test('sends the text in the json field', () => {
    const { library, channel } = createHarness();
    channel.sendMessage('{"a":null}');
    expect(library.sendMessage.mock.lastCall[0]).toEqual({
      json: '{"a":null}',
    });
  });

  test('drops a message without text in the json field', () => {
    const { library, channel } = createHarness();
    const listener = jest.fn();
    channel.onMessage(listener);
    const [, handleMessage] = library.watchEvents.addListener.mock.lastCall;
    [{}, { json: 3 }, { json: '{}' }].forEach(message =>
      handleMessage(message),
    );
    expect(listener.mock.calls).toEqual([['{}']]);
  });
});
