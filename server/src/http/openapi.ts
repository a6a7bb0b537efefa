import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import {
  Dues,
  ErrorReply,
  Group,
  Matchday,
  Membership,
  Payment,
  Tournament,
  User,
} from '@fullside/core/wire';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

// Schemas with an id become components, and aren't repeated in each route.
const componentSchemas = {
  Dues,
  ErrorReply,
  Group,
  Matchday,
  Membership,
  Payment,
  Tournament,
  User,
};
for (const [id, schema] of Object.entries(componentSchemas)) z.globalRegistry.add(schema, { id });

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
