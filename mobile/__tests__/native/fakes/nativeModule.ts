// React Native probes for these on every module.
const optional = ['then', 'getConstants', '$$typeof', '__esModule'];

/** A module that fails the test when asked for anything that it does not fake. */
export function strict(name, members) {
  return new Proxy(members, {
    get(target, key, receiver) {
      if (key in target || typeof key === 'symbol' || optional.includes(key)) {
        return Reflect.get(target, key, receiver);
      }
      throw new Error(`${name}.${key} is not faked.`);
    },
  });
}

/** What a module needs for JavaScript to listen to it. */
export const emitterMethods = { addListener() {}, removeListeners() {} };

export function emit(event, payload) {
  require('react-native').DeviceEventEmitter.emit(event, payload);
}

export const platform = () => require('react-native').Platform.OS;
