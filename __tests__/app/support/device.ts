/** What a phone keeps between launches of the app. */
export function createDevice() {
  return {
    files: new Map<string, {config: object; values: Map<string, string>}>(),
    keychain: new Map<string, {password: string; options: object}>(),
    /** Errors for the keychain to throw at its next reads. */
    keychainErrors: [] as string[],
  };
}

export type Device = ReturnType<typeof createDevice>;

/** Unlike MMKV's own mock, this remembers files and checks their keys. */
export function mmkvOn(device: Device, isRunning = () => true) {
  const opened = new Set<string>();
  return {
    createMMKV(config) {
      opened.add(config.id);
      const file = device.files.get(config.id) ?? {config, values: new Map()};
      if (file.config.encryptionKey !== config.encryptionKey) {
        throw new Error(`${config.id} was opened with another key`);
      }
      device.files.set(config.id, file);
      return {
        getString: key => file.values.get(key),
        getAllKeys: () => [...file.values.keys()],
        set: (key, value) => isRunning() && file.values.set(key, value),
        remove: key => isRunning() && file.values.delete(key),
        clearAll: () => isRunning() && file.values.clear(),
      };
    },
    deleteMMKV(id) {
      if (opened.has(id)) {
        throw new Error(`${id} is open, so a phone would crash later`);
      }
      return isRunning() && device.files.delete(id);
    },
  };
}

export function keychainOn(device: Device, isRunning = () => true) {
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aes-gcm'},
    async getGenericPassword({service}) {
      if (device.keychainErrors.length) {
        throw new Error(device.keychainErrors.shift());
      }
      return device.keychain.get(service) ?? false;
    },
    setGenericPassword: async (_name, password, options) =>
      isRunning() && device.keychain.set(options.service, {password, options}),
    resetGenericPassword: async ({service}) =>
      isRunning() && device.keychain.delete(service),
  };
}

const device = createDevice();
export const mmkvModule = mmkvOn(device);
export const keychainModule = keychainOn(device);
