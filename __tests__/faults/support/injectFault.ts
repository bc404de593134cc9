export const METHOD_NAMES = {
  storage: ['getString', 'setString', 'removeKey', 'listKeys'],
  fileSystem: [
    'createDirectory',
    'listFiles',
    'getByteLength',
    'appendBytes',
    'readBytes',
    'copyFile',
    'deletePath',
    'getFreeByteCount',
  ],
};

/**
 * Fails call `faultIndex` of all storage and file calls from now on. The
 * returned function restores the services, and returns the failed call, or null
 * when there were fewer calls.
 */
export function injectFault(services, faultIndex: number) {
  let callCount = 0;
  let failedCall: { serviceName: string; description: string } | null = null;
  const spies = Object.entries(METHOD_NAMES).flatMap(([serviceName, names]) =>
    names.map(name => {
      const service = services[serviceName];
      const method = service[name].bind(service);
      return jest.spyOn(service, name).mockImplementation((...values) => {
        if (callCount++ !== faultIndex) {
          return method(...values);
        }
        failedCall = {
          serviceName,
          description: `${name}(${values[0] ?? ''})`,
        };
        const error = new Error('EIO');
        if (serviceName === 'storage') {
          throw error;
        }
        return Promise.reject(error);
      });
    }),
  );
  return () => {
    spies.forEach(spy => spy.mockRestore());
    return failedCall;
  };
}
