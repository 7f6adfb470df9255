import { once } from 'node:events';
import { dirname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'write-excel-file/node';

// Inline source, because the server is deployed as a single bundled file.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const writeExcelFile = require(require.resolve('write-excel-file/node', { paths: workerData.modulePaths }));
  writeExcelFile(workerData.sheets).toBuffer().then((bytes) => parentPort.postMessage(bytes));
`;

/** Serializes in a worker thread: 10,000 rows would block the event loop, and every socket, for about a second. */
export async function writeWorkbook(sheets: Sheet<Buffer>[]): Promise<Uint8Array<ArrayBuffer>> {
  const modulePaths = [dirname(process.argv[1] ?? '.'), process.cwd()];
  const worker = new Worker(WORKER_SOURCE, { eval: true, execArgv: [], workerData: { sheets, modulePaths } });
  const [bytes] = await once(worker, 'message');
  return bytes;
}
