import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { ErrorBody } from '@yvo/contract';
import { isRecord } from '@yvo/rules';
import type { Response } from 'express';
import { describeError, isUnavailable } from '../database/errors';
import { ApiError, invalid, notFound } from './api-error';
import { REQUEST_ID_HEADER } from './request-log';

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isUnavailable(error))
    return new ApiError(
      503,
      'unavailable',
      'The server is busy. Try again in a moment.',
    );
  if (error instanceof HttpException && error.getStatus() === 404)
    return notFound('route');
  // Nest turns malformed JSON and malformed URLs into this.
  if (error instanceof HttpException && error.getStatus() === 400) {
    return invalid(
      /JSON/.test(error.message)
        ? { body: 'This is not valid JSON.' }
        : { url: 'This is not a valid URL.' },
    );
  }
  // The rest of body-parser's and the file server's refusals.
  if (
    isRecord(error) &&
    typeof error.status === 'number' &&
    error.status < 500
  ) {
    if (error.status === 404) return notFound('file');
    if (error.status !== 413) return invalid({ body: String(error.message) });
    return new ApiError(
      413,
      'too_large',
      `The body is over the limit of ${Number(error.limit) / 1024} kB.`,
    );
  }
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on our side. Try again.',
  );
}

@Catch()
export class ErrorsFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = asApiError(error);
    const requestId = String(response.getHeader(REQUEST_ID_HEADER));
    if (status >= 500)
      this.logger.error({
        message: code,
        requestId,
        cause: describeError(error),
      });
    if (response.headersSent) return void response.destroy();
    response
      .status(status)
      .type('json')
      .json({ code, message, requestId, ...details } satisfies ErrorBody);
  }
}
