import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { problemSchema } from '@waterops/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { version } from '../../../package.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What to publish, where a route tolerates more than it asks for. */
    documentedBody?: ZodType;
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
    const { schema = {}, route } = document;
    return jsonSchemaTransform({
      ...document,
      schema: {
        ...schema,
        body: route.config?.documentedBody ?? schema.body,
        response: { ...Object(schema.response), default: problemSchema },
        security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
      },
    });
  },
};
