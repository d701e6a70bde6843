import { AxiosError } from 'axios';

const portalPage = { status: 200, data: '<html>Accept the terms</html>' };

/** What becomes of every request while the link is in each state. */
const fateWhen = {
  refusing: 'refused',
  silent: 'swallowed',
  portal: portalPage,
};

/**
 * The network between one device and the server. A request's fate is
 * `delivered`, `refused`, `swallowed`, `replyLost`, `replyLate`, `duplicated`,
 * or a `{status, data}` that something else answers in the server's place.
 */
export class Link {
  state = 'up';
  /** Every request that the device made, in order. */
  requests = [];
  sockets = new Set();
  socketsOpened = 0;
  blocksSockets = false;
  pageRows = undefined;
  latency = () => 20;
  fateOf = _request => 'delivered';
  /** The last hop, which a test may wrap to watch or to tamper. */
  serve = async ({ method, path, query, headers, body, wantsBytes }) => {
    const reply = await this.server.app.inject({
      method,
      url: path,
      query,
      headers,
      payload: body,
    });
    const parsed = () => (reply.body ? reply.json() : undefined);
    return {
      status: reply.statusCode,
      data: wantsBytes ? reply.rawPayload : parsed(),
    };
  };

  constructor(time, server) {
    Object.assign(this, { time, server });
  }

  calls(path) {
    return this.requests.filter(request => request.path === path);
  }

  /** The next `times` requests to the path meet this fate. */
  spoil(path, fate, times = Infinity) {
    const otherwise = this.fateOf;
    let left = times;
    this.fateOf = request =>
      request.path === path && left-- > 0 ? fate : otherwise(request);
  }

  mend() {
    this.state = 'up';
    this.fateOf = () => 'delivered';
  }

  /** Calls back with the reply, or with nothing if the connection broke. */
  deliver(request, afterMs, onReply = _reply => {}) {
    setTimeout(async () => {
      const reply =
        this.server.app && (await this.time.hold(this.serve(request)));
      onReply(this.server.app ? reply : null);
    }, afterMs);
  }

  adapter = config =>
    new Promise((resolve, reject) => {
      const parameters = { ...config.params };
      if (config.url === '/sync' && this.pageRows) {
        parameters.limit = this.pageRows;
      }
      const request = {
        at: this.time.now(),
        method: config.method.toUpperCase(),
        path: config.url,
        query: Object.fromEntries(
          Object.entries(parameters)
            .filter(([, value]) => value !== null && value !== undefined)
            .map(([name, value]) => [name, String(value)]),
        ),
        headers: { ...config.headers.toJSON() },
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data && Buffer.from(config.data),
        wantsBytes: config.responseType === 'arraybuffer',
      };
      this.requests.push(request);

      const fail = code => reject(new AxiosError(code, code, config));
      const deadline = setTimeout(fail, config.timeout, 'ETIMEDOUT');
      const answer = reply =>
        setTimeout(() => {
          clearTimeout(deadline);
          return reply
            ? resolve({ ...reply, config, headers: {} })
            : fail('ERR_NETWORK');
        }, this.latency());

      const fate = fateWhen[this.state] ?? this.fateOf(request);
      if (fate === 'delivered' || fate === 'duplicated') {
        this.deliver(request, this.latency(), answer);
      } else if (fate === 'replyLost') {
        this.deliver(request, this.latency(), () => answer(null));
      } else if (fate === 'replyLate') {
        this.deliver(request, this.latency());
      } else if (fate !== 'swallowed') {
        answer(fate === 'refused' ? null : fate);
      }
      if (fate === 'duplicated') {
        this.deliver(request, this.latency() * 100);
      }
    });

  openSocket = () => {
    this.socketsOpened += 1;
    let far;
    let closed = false;
    let lastArrival = 0;
    // Messages keep their order, and vanish unless the link is up.
    const travel = arrive => {
      lastArrival = Math.max(lastArrival, this.time.now() + this.latency());
      setTimeout(
        () => this.state === 'up' && !closed && arrive(),
        lastArrival - this.time.now(),
      );
    };
    const near = {
      send: text => travel(() => far.readyState === far.OPEN && far.send(text)),
      close: () => {
        closed = true;
        this.sockets.delete(near);
        far?.terminate();
      },
      cut: () => {
        near.close();
        near.onclose();
      },
    };
    this.sockets.add(near);
    setTimeout(async () => {
      const { app, sockets } = this.server;
      if (closed || this.state === 'silent') {
        return;
      }
      if (!app || this.state !== 'up' || this.blocksSockets) {
        return near.cut();
      }
      far = await this.time.hold(app.injectWS('/live'));
      sockets.add(far);
      far.on('message', data =>
        travel(() => near.onmessage({ data: String(data) })),
      );
      far.on('close', () => {
        sockets.delete(far);
        travel(near.cut);
      });
      travel(() => near.onopen());
    }, this.latency());
    return near;
  };
}
