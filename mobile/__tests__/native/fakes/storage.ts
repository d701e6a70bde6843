import { emitterMethods, platform, strict } from './nativeModule';

export const preferences = new Map();
export const keychain = { entries: new Map(), writeMs: 0, isLocked: false };
export const volume = { freeBytes: 8e9 };

export const RNAsyncStorage = strict('RNAsyncStorage', {
  legacy_multiGet: async keys =>
    keys.map(key => [key, preferences.get(key) ?? null]),
  async legacy_multiSet(pairs) {
    for (const [key, value] of pairs) {
      expect(typeof value).toBe('string');
      preferences.set(key, value);
    }
  },
});

export const RNKeychainManager = strict('RNKeychainManager', {
  async setGenericPasswordForOptions(options, username, password) {
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    await new Promise(done => setTimeout(done, keychain.writeMs));
    keychain.entries.set(options.service, { ...options, username, password });
    return { service: options.service };
  },
  async getGenericPasswordForOptions({ service }) {
    if (keychain.isLocked) {
      throw new Error('User interaction is not allowed.');
    }
    return keychain.entries.get(service) ?? false;
  },
  async resetGenericPasswordForOptions({ service }) {
    keychain.entries.delete(service);
    return true;
  },
});

export const RNDeviceInfo = strict('RNDeviceInfo', {
  ...emitterMethods,
  async getFreeDiskStorage(...args) {
    expect(args).toHaveLength(platform() === 'ios' ? 1 : 0);
    return volume.freeBytes;
  },
});
