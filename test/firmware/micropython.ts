import { resolve } from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

const REQUEST_FLAG = 0;
const REPLY_FLAG = 1;
const REPLY_TIMEOUT_MS = 50_000;

const SOURCE_DIRECTORIES = ['../../firmware', 'python', 'stubs', '../../__tests__/firmware'].map(
  (directory) => resolve(__dirname, directory),
);

function startInterpreter() {
  const { port1, port2 } = new MessageChannel();
  const flags = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(resolve(__dirname, 'micropython-worker.mjs'), {
    workerData: {
      port: port2,
      flags,
      requestFlag: REQUEST_FLAG,
      replyFlag: REPLY_FLAG,
      sourceDirectories: SOURCE_DIRECTORIES,
    },
    transferList: [port2],
  });
  worker.unref();
  return { worker, port: port1, flags };
}

let interpreter: ReturnType<typeof startInterpreter> | undefined;

/** The next call starts a new interpreter. */
export function terminateInterpreter() {
  void interpreter?.worker.terminate();
  interpreter = undefined;
}

afterAll(terminateInterpreter);

/**
 * Sends `request` and blocks until Python returns or calls `bridge.exchange_message`. Only one
 * thread runs at a time, which keeps fake timers deterministic.
 */
export function exchangeMessage(request: object) {
  const { port, flags } = (interpreter ??= startInterpreter());
  port.postMessage(JSON.stringify(request));
  Atomics.store(flags, REQUEST_FLAG, 1);
  Atomics.notify(flags, REQUEST_FLAG);
  // The notify of the previous reply can arrive late, so the flag decides.
  while (Atomics.load(flags, REPLY_FLAG) === 0) {
    if (Atomics.wait(flags, REPLY_FLAG, 0, REPLY_TIMEOUT_MS) === 'timed-out') {
      terminateInterpreter();
      throw new Error(`MicroPython sent no reply within ${REPLY_TIMEOUT_MS} ms.`);
    }
  }
  Atomics.store(flags, REPLY_FLAG, 0);
  const { json, error } = receiveMessageOnPort(port)!.message;
  if (error) throw new Error(error);
  return JSON.parse(json);
}

/** Calls a function in MicroPython (WebAssembly). Its arguments and result are JSON values. */
export function callPython(moduleName: string, functionName: string, ...args: unknown[]) {
  return exchangeMessage({ moduleName, functionName, args });
}
