export function mockTurboModule(packageName, turboModule) {
  jest.doMock(packageName, () => ({ __esModule: true, default: turboModule }));
  return turboModule;
}

/** A codegen event: call it to subscribe, and `emit` to deliver. */
export function createTurboEvent() {
  const subscriptions = new Set();
  const subscribe = listener => {
    const subscription = {
      listener,
      remove: () => subscriptions.delete(subscription),
    };
    subscriptions.add(subscription);
    return subscription;
  };
  subscribe.emit = (...values) =>
    [...subscriptions].forEach(({ listener }) => listener(...values));
  return subscribe;
}
