const SECRET = 'Gate key is under the third stone';
const settle = () => new Promise(done => setTimeout(done, 0));

let rejectionTracker;

/** Starts the reporter as a release build does, with or without Firebase's file. */
function launch(isConfigured) {
  jest.resetModules();
  require('./setup');
  const { firebase } = require('./fakes/firebase');
  firebase.isConfigured = isConfigured;
  global.__DEV__ = false;
  global.HermesInternal = {
    enablePromiseRejectionTracker: options => (rejectionTracker = options),
  };
  return { ...require('../../src/services/crash'), uploads: firebase.uploads };
}

const leaks = {
  'a message': () => new TypeError(`Cannot save "${SECRET}"`),
  'a message that looks like a stack': () =>
    new Error(`Bad note\n    at ${SECRET} (note:1:2)`),
  'a name, a code and a cause': () =>
    Object.assign(new Error('', { cause: SECRET }), {
      name: SECRET,
      code: SECRET,
    }),
  'a thrown string': () => SECRET,
  'a thrown object': () => ({ message: SECRET, stack: SECRET }),
};

test('without Firebase, nothing is sent and nothing throws', async () => {
  const handler = ErrorUtils.getGlobalHandler();
  const { crashReporter, uploads } = launch(false);
  crashReporter.identify('user-1');
  crashReporter.record(new Error('Lost'));
  await settle();
  expect(uploads).toEqual([]);
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});

test('a report names the user, the kind of error and where it arose', async () => {
  const { crashReporter, uploads } = launch(true);
  function saveNote() {
    return Object.assign(new RangeError(SECRET), { code: 'ERR_NETWORK' });
  }
  crashReporter.identify('user-1');
  crashReporter.record(saveNote());
  await settle();
  crashReporter.identify(null);

  const [signedIn, report, signedOut] = uploads.map(
    ({ content }) => content[0],
  );
  expect([signedIn, signedOut]).toEqual(['user-1', '']);
  expect(report.message).toBe('RangeError ERR_NETWORK');
  expect(report.frames[0].fn).toBe('saveNote');
});

test('a promise that fails with no one listening is reported, without its text', async () => {
  const { uploads } = launch(true);
  expect(rejectionTracker.allRejections).toBe(true);
  rejectionTracker.onUnhandled(0, new TypeError(SECRET));
  await settle();
  expect(uploads).toMatchObject([
    { kind: 'handled', content: [{ message: 'TypeError' }] },
  ]);
});

test('no text is uploaded, whether the error was handled or fatal', async () => {
  const { crashReporter, uploads } = launch(true);
  for (const leak of Object.values(leaks)) {
    uploads.length = 0;
    crashReporter.record(leak());
    await ErrorUtils.getGlobalHandler()(leak(), true);
    await settle();
    expect(uploads.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['handled', 'fatal']),
    );
    expect(JSON.stringify(uploads)).not.toContain('stone');
  }
});
