import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

export const helmetOptions: FastifyHelmetOptions = {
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
};
