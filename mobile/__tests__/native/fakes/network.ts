import http from 'node:http';
import { emit, emitterMethods, platform, strict } from './nativeModule';

// The package's entry point is a stub under React Native's export conditions.
const Socket = require('../../../../node_modules/ws/lib/websocket');

let type = 'wifi';
let reportedType = type;
let skippedMs = 0;
const requests = new Map();
const sockets = new Map();
let lastRequestId = 0;

const state = () => ({
  type: reportedType,
  isConnected: reportedType !== 'none',
  details: {},
});

// So that a request can use up its time with no test waiting for it.
const uptime = performance.now.bind(performance);
performance.now = () => uptime() + skippedMs;

export const network = {
  /** A path that a proxy answers with 502. */
  brokenPath: null,
  /** A batch of more items than this runs out of time. */
  mostItemsInTime: Infinity,
  /** Of each batch that left the phone. */
  batchSizes: [],
  /** Moves the phone to 'wifi', 'cellular' or 'none', which drops its connections. */
  switchTo(next) {
    if (next !== type) {
      requests.forEach(request => request.destroy(new Error('Network lost')));
      sockets.forEach(socket => socket.terminate());
    }
    type = reportedType = next;
    emit('netInfo.networkStatusDidChange', state());
  },
  /** As in the background, where NetInfo can go on saying "none". */
  attachUnannounced() {
    type = 'cellular';
  },
  mend() {
    network.switchTo('wifi');
    Object.assign(network, {
      brokenPath: null,
      mostItemsInTime: Infinity,
      batchSizes: [],
    });
  },
};

export const RNCNetInfo = strict('RNCNetInfo', {
  ...emitterMethods,
  configure() {},
  getCurrentState: async () => state(),
});

function checkIsOwnServer(url) {
  expect(new URL(url).hostname).toBe('127.0.0.1');
}

function send(id, { method, url, headers, data, responseType, timeout }) {
  checkIsOwnServer(url);
  expect(['text', 'base64']).toContain(responseType);
  const finish = (error, isTimeout = false) => {
    if (requests.delete(id)) {
      emit('didCompleteNetworkResponse', [id, error?.message, isTimeout]);
    }
  };
  const request = http.request(url, { method, headers }, response => {
    let body = '';
    response.setEncoding(responseType === 'base64' ? 'base64' : 'utf8');
    response.on('data', text => (body += text)).on('error', finish);
    response.on('end', () => {
      emit('didReceiveNetworkResponse', [
        id,
        response.statusCode,
        response.headers,
        url,
      ]);
      emit('didReceiveNetworkData', [id, body]);
      finish();
    });
  });
  requests.set(id, request.on('error', finish));
  if (type === 'none') {
    request.destroy(new Error('No network'));
    return;
  }
  const { pathname } = new URL(url);
  const items = pathname === '/outbox' ? JSON.parse(data.string).items : [];
  if (items.length > 0) {
    network.batchSizes.push(items.length);
  }
  if (items.length > network.mostItemsInTime) {
    setImmediate(() => {
      skippedMs += timeout;
      // Android names only a socket's timeout as one, and this is the whole call's.
      finish(new Error('timeout'), platform() === 'ios');
      request.destroy();
    });
  } else if (pathname === network.brokenPath) {
    setImmediate(() => {
      emit('didReceiveNetworkResponse', [id, 502, {}, url]);
      finish();
      request.destroy();
    });
  } else {
    request.end(
      data?.base64 ? Buffer.from(data.base64, 'base64') : data?.string,
    );
  }
}

/** Carries React Native's own XMLHttpRequest over real HTTP. */
export const Networking = strict('Networking', {
  ...emitterMethods,
  sendRequest(...args) {
    if (platform() === 'android') {
      const [method, url, id, headers, data, responseType, , timeout] = args;
      send(id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        data,
        responseType,
        timeout,
      });
    } else {
      const [query, giveId] = args;
      giveId(++lastRequestId);
      send(lastRequestId, query);
    }
  },
  abortRequest(id) {
    const request = requests.get(id);
    requests.delete(id);
    request?.destroy();
  },
});

/** Carries React Native's own WebSocket over a real one. */
export const WebSocketModule = strict('WebSocketModule', {
  ...emitterMethods,
  connect(url, _protocols, _options, id) {
    checkIsOwnServer(url);
    const socket = new Socket(url);
    sockets.set(id, socket);
    socket.on('open', () => emit('websocketOpen', { id, protocol: '' }));
    socket.on('message', data =>
      emit('websocketMessage', { id, type: 'text', data: String(data) }),
    );
    socket.on('error', ({ message }) =>
      emit('websocketFailed', { id, message }),
    );
    socket.on('close', code => {
      sockets.delete(id);
      emit('websocketClosed', { id, code, reason: '' });
    });
    if (type === 'none') {
      socket.terminate();
    }
  },
  send: (message, id) => sockets.get(id).send(message),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
});
