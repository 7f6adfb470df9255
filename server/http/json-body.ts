import type { IncomingMessage } from 'node:http';
import { createValidationError, DomainError } from '@/domain/errors';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING_DEPTH = 16;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function createTooLargeError(): DomainError {
  return new DomainError('payload_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
}

/** Reads the Node stream directly, which avoids building a web `Request` and its stream for each call. */
function readBytes(request: IncomingMessage): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    request.on('data', function collectChunk(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= MAX_BODY_BYTES) return void chunks.push(chunk);
      request.off('data', collectChunk);
      reject(createTooLargeError());
    });
    request.on('end', () => resolve(Buffer.concat(chunks)));
    request.on('error', () => reject(createValidationError({ body: 'invalid' })));
  });
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    throw new DomainError('validation_failed', 'The request body is not valid UTF-8 JSON', {
      body: 'invalid',
    });
  }
}

/** A missing body counts as `{}`. */
export async function readJsonBody(request: IncomingMessage): Promise<unknown> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createTooLargeError();
  const bytes = await readBytes(request);
  const body = bytes.length === 0 ? {} : parseJson(bytes);
  if (exceedsDepth(body, MAX_NESTING_DEPTH)) {
    const message = `The request body is nested deeper than ${MAX_NESTING_DEPTH} levels`;
    throw new DomainError('validation_failed', message, { body: 'invalid' });
  }
  return body;
}
