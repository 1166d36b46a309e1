import swagger from '@fastify/swagger';
import { errorAnswer } from '@fleet/domain/wire/fields';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './parts.ts';

/** Makes the OpenAPI document from the schemas of the routes that are added after it. */
export async function describeRoutes(api: Api, version: string): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Distribution Fleet Tracking', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...rest }) => {
      const security = rest.route.config?.audience === 'anyone' ? [] : [{ session: [] }];
      const response = { ...(schema.response as object), default: errorAnswer };
      return jsonSchemaTransform({ ...rest, schema: { ...schema, security, response } });
    },
  });
}
