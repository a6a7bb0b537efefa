import { Refusal } from '@fullside/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import { errorCodes } from '../db';

function asRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  if (error instanceof NoResultError) return new Refusal('not_found');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return new Refusal('body_too_large');
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('photo_too_large');
  // A referenced row, such as the caller's account, was deleted after the access check.
  if (error.code === errorCodes.foreignKeyViolation) return new Refusal('not_found');
  // Some ids are client-generated, so they can collide.
  if (error.code === errorCodes.uniqueViolation) return new Refusal('already_exists');

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    if (error.validationContext === 'params') return new Refusal('not_found');
    return new Refusal('invalid_input', { field, problem: `${field}: ${issue.message}` });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid_input', { problem: error.message });
  }
  return new Refusal('server_error');
}

/** The one error shape, `{code, message}`. What went wrong in a 5xx goes to the log only. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  // Only the stack: a database error's other fields can quote a row.
  if (refusal.status >= 500) request.log.error({ stack: error.stack }, error.message);
  return reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal));
}
