import type { IncomingMessage } from 'node:http';
import { createValidationError, DomainError } from '@/domain/errors';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING_DEPTH = 16;
/** Validation reports every invalid item, which for thousands of them would block the event loop. */
const MAX_ITEM_COUNT = 100;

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

function exceedsStructureLimits(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const children = Object.values(value);
  return (
    maxDepth === 0 ||
    children.length > MAX_ITEM_COUNT ||
    children.some((child) => exceedsStructureLimits(child, maxDepth - 1))
  );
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
  if (exceedsStructureLimits(body, MAX_NESTING_DEPTH)) {
    const message = `The request body is nested deeper than ${MAX_NESTING_DEPTH} levels, or has an array or object of over ${MAX_ITEM_COUNT} items`;
    throw new DomainError('validation_failed', message, { body: 'invalid' });
  }
  return body;
}
