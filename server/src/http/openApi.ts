import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { problemSchema } from '@waterops/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Schemas to publish, for what a route checks or writes by itself. */
    documented?: FastifySchema;
  }
}

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'WaterOps', version },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform(document) {
    const { route } = document;
    const schema = { ...document.schema, ...route.config?.documented };
    return jsonSchemaTransform({
      ...document,
      schema: {
        ...schema,
        response: { ...Object(schema.response), default: problemSchema },
        security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
      },
    });
  },
};
