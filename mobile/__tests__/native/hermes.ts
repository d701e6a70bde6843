/* eslint-disable @react-native/no-deep-imports -- React Native installs these as globals, and does not export them. */

/** Takes away what Node has and Hermes may lack, and puts React Native's own globals in place of Node's. */
export function imitateHermes() {
  const missing = [
    [global, ['structuredClone', 'crypto', 'TextDecoder']],
    [
      Intl,
      [
        'PluralRules',
        'RelativeTimeFormat',
        'ListFormat',
        'DisplayNames',
        'Segmenter',
        'Locale',
      ],
    ],
    [Array.prototype, ['toSorted']],
  ];
  for (const [owner, names] of missing) {
    names.forEach(name => delete owner[name]);
  }
  Object.assign(global, {
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
      .default,
    WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
    ...require('react-native/Libraries/Blob/URL'),
    ...require('abort-controller/dist/abort-controller'),
  });
}
