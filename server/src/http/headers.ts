import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults would upgrade every request to HTTPS, and break a server on plain HTTP.
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [NONE],
      connectSrc: [SELF],
      fontSrc: [SELF],
      manifestSrc: [SELF],
      imgSrc: [SELF, 'data:', 'blob:'],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      // react-native-web writes its style sheet at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
    },
  },
  // Other hosts under the municipality's domain are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/** Nothing is cached unless its route says so. */
export const setDefaultHeaders: onRequestHookHandler = (
  request,
  reply,
  done,
) => {
  reply.header('cache-control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, () => done());
};
