import http from 'node:http';
import { emit, emitterMethods, platform, strict } from './nativeModule';

// The package's entry point is a stub under React Native's export conditions.
const Socket = require('../../../../node_modules/ws/lib/websocket');

let type = 'wifi';
const requests = new Map();
const sockets = new Map();
let lastRequestId = 0;

const state = () => ({ type, isConnected: type !== 'none', details: {} });

export const network = {
  /** A path that a proxy answers with 502. */
  brokenPath: null,
  /** Moves the phone to 'wifi', 'cellular' or 'none', which drops its connections. */
  switchTo(next) {
    if (next !== type) {
      requests.forEach(request => request.destroy(new Error('Network lost')));
      sockets.forEach(socket => socket.terminate());
    }
    type = next;
    emit('netInfo.networkStatusDidChange', state());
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

function send(id, { method, url, headers, data, responseType }) {
  checkIsOwnServer(url);
  expect(responseType).toBe('text');
  const finish = error => {
    if (requests.delete(id)) {
      emit('didCompleteNetworkResponse', [id, error?.message, false]);
    }
  };
  const request = http.request(url, { method, headers }, response => {
    let body = '';
    response.setEncoding('utf8');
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
  } else if (new URL(url).pathname === network.brokenPath) {
    setImmediate(() => {
      emit('didReceiveNetworkResponse', [id, 502, {}, url]);
      finish();
      request.destroy();
    });
  } else {
    request.end(data?.string);
  }
}

/** Carries React Native's own XMLHttpRequest over real HTTP. */
export const Networking = strict('Networking', {
  ...emitterMethods,
  sendRequest(...args) {
    if (platform() === 'android') {
      const [method, url, id, headers, data, responseType] = args;
      send(id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        data,
        responseType,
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
