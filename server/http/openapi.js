// Describes the API from its route definitions.
import { z } from 'zod';
import { version } from '../version.js';
import { jsonSchema } from './api.js';
import { keepsReceipt } from './receipts.js';

const error = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const BYTES = { type: 'string', format: 'binary' };
const content = (mediaType, schema) => ({ content: { [mediaType]: { schema } } });

function parametersIn(place, shape) {
  if (!shape) return [];
  const { properties, required = [] } = jsonSchema(shape, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ accepts, body }) {
  if (accepts) return content(accepts, BYTES);
  return body && content('application/json', jsonSchema(body, 'input'));
}

function success({ produces, response }) {
  if (produces) return { 200: { description: 'The file', ...content(produces, BYTES) } };
  if (!response) return { 204: { description: 'Done' } };
  return {
    200: { description: 'The result', ...content('application/json', jsonSchema(response, 'output')) },
  };
}

function operation(route) {
  const { summary, access, params, query } = route;
  const receiptKey = { name: 'Idempotency-Key', in: 'header', required: false, schema: { type: 'string' } };
  return {
    summary,
    description: Array.isArray(access) ? `Roles: ${access.join(', ')}.` : undefined,
    security: access === 'public' ? [] : undefined,
    parameters: [
      ...parametersIn('path', params),
      ...parametersIn('query', query),
      ...(keepsReceipt(route) ? [receiptKey] : []),
    ],
    requestBody: requestBody(route),
    responses: { ...success(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Trefoil API', version },
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or failure',
          ...content('application/json', jsonSchema(error, 'output')),
        },
      },
    },
    paths,
  };
}
