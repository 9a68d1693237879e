// Turns whatever a request threw into `{ code, message }`.
import { isUnavailable } from '../database/dialect.js';
import { Refusal, refusal } from '../errors.js';

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return refusal('too_large', `That is too large: the limit is ${megabytes} MB.`);
  }
  if (error.statusCode === 415) return refusal('unsupported_type');
  if (error.statusCode >= 400 && error.statusCode < 500) return refusal('invalid', error.message);
  return refusal(isUnavailable(error) ? 'storage_unavailable' : 'server_error', undefined, { cause: error });
}

// Only the stack and code: a driver's other error fields can quote a whole row of private text.
export const loggable = (error) => ({ code: error.code, stack: error.stack });

export function handleError(error, request, reply) {
  const { status, code, message, fields, retryAfterSec, cause } = asRefusal(error, request);
  if (cause)
    request.log.error({ route: `${request.method} ${request.routeOptions.url}`, ...loggable(cause) }, code);
  // Hanging up on an upload would reset the connection before its sender has read why.
  if (status === 413) reply.removeHeader('connection');
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  return reply.code(status).type('application/json').send({ code, message, fields });
}
