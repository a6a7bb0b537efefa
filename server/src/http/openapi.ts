import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { ErrorReply } from '@fullside/core/wire';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Fullside', version: '1' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  },
  transform(document) {
    const access = document.route.config?.access;
    const schema = {
      ...document.schema,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ token: [] }],
      response: { ...(document.schema?.response as object), default: ErrorReply },
    };
    return jsonSchemaTransform({ ...document, schema });
  },
  transformObject: jsonSchemaTransformObject,
};
