import swagger from '@fastify/swagger';
import { ErrorResponseSchema } from '@taktline/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import * as v from 'valibot';
import { createParameterError } from './createParameterError';
import type { HttpServer } from './HttpServer';

const REQUEST_PARTS = ['body', 'headers', 'params', 'querystring'] as const;

function convertSchema(schema: unknown, typeMode: 'input' | 'output') {
  return toJsonSchema(schema as v.GenericSchema, {
    target: 'draft-2020-12',
    errorMode: 'ignore',
    typeMode,
  });
}

function convertRouteSchema(routeSchema: FastifySchema = {}): FastifySchema {
  const responses = {
    ...(routeSchema.response as object),
    default: ErrorResponseSchema,
  };
  return {
    ...routeSchema,
    ...Object.fromEntries(
      REQUEST_PARTS.filter(part => routeSchema[part]).map(part => [
        part,
        convertSchema(routeSchema[part], 'input'),
      ]),
    ),
    response: Object.fromEntries(
      Object.entries(responses).map(([status, schema]) => [
        status,
        convertSchema(schema, 'output'),
      ]),
    ),
  };
}

/** Validates requests, filters responses and generates `/openapi.json` from valibot schemas. */
export async function registerSchemaSupport(app: HttpServer): Promise<void> {
  app.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart }) => data => {
    const result = v.safeParse(schema, data, { abortEarly: true });
    if (result.success) {
      return { value: result.output };
    }
    const [issue] = result.issues;
    const parameter = v.getDotPath(issue) ?? httpPart;
    const cause =
      issue.input === undefined ? ' is required' : `: ${issue.message}`;
    return {
      error: createParameterError(
        parameter,
        `Parameter "${parameter}"${cause}`,
      ),
    };
  });
  // Parsing removes undeclared fields from the response.
  app.setSerializerCompiler<v.GenericSchema>(
    ({ schema }) =>
      data =>
        JSON.stringify(v.parse(schema, data)),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Taktline API', version: '1' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, url }) => ({
      schema: convertRouteSchema(schema),
      url,
    }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
