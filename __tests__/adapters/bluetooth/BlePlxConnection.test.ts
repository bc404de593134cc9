import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { createBleError, loadBlePlx, PROFILE } from '../support/loadBlePlx';

function createHarness(platform = 'android') {
  const context = loadBlePlx(platform);
  const listener = { onBytes: jest.fn(), onClose: jest.fn() };
  return {
    ...context,
    listener,
    connect: () => context.central.connect('A', PROFILE, listener),
    emitValue: value =>
      context.emit('ReadEvent', [
        null,
        { value },
        context.monitor.transactionId,
      ]),
    emitDisconnection: (id = 'A') =>
      context.emit('DisconnectionEvent', [null, { id }]),
  };
}

test.each([
  ['android', { timeout: 5000 }],
  ['ios', {}],
])('on %s, connects with options %j', async (platform, options) => {
  const { native, connect } = createHarness(platform);
  await connect().opened;
  expect(native.connectToDevice).toHaveBeenCalledWith('A', options);
});

test('delivers notifications as bytes and skips null values', async () => {
  const { connect, emitValue, listener } = createHarness();
  await connect().opened;
  emitValue(null);
  emitValue('AQL/');
  expect(listener.onBytes.mock.calls).toEqual([[Uint8Array.of(1, 2, 255)]]);
});

test.each([true, false])(
  'writes with response %s when the characteristic says so',
  async isWritableWithResponse => {
    const { native, connect } = createHarness();
    native.characteristicsForDevice.mockResolvedValue([
      { id: 1, uuid: PROFILE.writeUuid, isWritableWithResponse },
      { id: 2, uuid: PROFILE.notifyUuid },
    ]);
    const connection = connect();
    await connection.opened;
    await connection.write(Uint8Array.of(1, 2, 255));
    expect(native.writeCharacteristic).toHaveBeenCalledWith(
      1,
      'AQL/',
      isWritableWithResponse,
      expect.any(String),
    );
  },
);

test('reports one close for a disconnection and its monitor error', async () => {
  const { connect, monitor, emitDisconnection, listener } = createHarness();
  await connect().opened;
  monitor.reject(createBleError(201));
  emitDisconnection();
  await flushMicrotasks();
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('ignores the disconnection of another peripheral', async () => {
  const { connect, emitDisconnection, listener } = createHarness();
  await connect().opened;
  emitDisconnection('B');
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('disconnects when the monitor fails, because no notification would follow', async () => {
  const { native, connect, monitor, listener } = createHarness();
  await connect().opened;
  monitor.reject(createBleError(403));
  await flushMicrotasks();
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith('A');
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('reports neither bytes nor a close after close', async () => {
  const { connect, emitValue, emitDisconnection, listener } = createHarness();
  const connection = connect();
  await connection.opened;
  const closed = connection.close();
  emitValue('AQL/');
  emitDisconnection();
  await closed;
  expect(listener.onBytes).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('rejects a write after close', async () => {
  const connection = createHarness().connect();
  await connection.opened;
  await connection.close();
  await expect(connection.write(Uint8Array.of(1))).rejects.toThrow(
    'state is closed',
  );
});

test('a failed attempt rejects and does not report a close', async () => {
  const { native, connect, listener } = createHarness();
  native.connectToDevice.mockRejectedValue(createBleError(3));
  await expect(connect().opened).rejects.toMatchObject({ errorCode: 3 });
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('disconnects from a peripheral that lacks the characteristics', async () => {
  const { native, connect } = createHarness();
  native.characteristicsForDevice.mockResolvedValue([]);
  await expect(connect().opened).rejects.toThrow('has no characteristic');
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith('A');
});

test('rejects when the peripheral disconnects during a discovery that never ends', async () => {
  const { native, connect, emitDisconnection } = createHarness('ios');
  native.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
    new Promise(() => {}),
  );
  const { opened } = connect();
  await flushMicrotasks();
  emitDisconnection();
  await expect(opened).rejects.toThrow('disconnected');
});

test('close rejects an attempt that stays pending', async () => {
  const { native, connect } = createHarness('ios');
  native.connectToDevice.mockReturnValue(new Promise(() => {}));
  const connection = connect();
  void connection.close();
  await expect(connection.opened).rejects.toThrow('was closed');
});

test('cancels a connection whose request was sent after close', async () => {
  const { native, connect } = createHarness();
  const connection = connect();
  void connection.close();
  await expect(connection.opened).rejects.toThrow('was closed');
  await flushMicrotasks();
  expect(
    native.cancelDeviceConnection.mock.invocationCallOrder.at(-1),
  ).toBeGreaterThan(native.connectToDevice.mock.invocationCallOrder[0]);
});
