import { loadMicroPython } from '@micropython/micropython-webassembly-pyscript';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { receiveMessageOnPort, workerData } from 'node:worker_threads';

const { port, flags, requestFlag, replyFlag, sourceDirectories } = workerData;

function receiveRequest() {
  // The notify of the previous request can arrive late, so the flag decides.
  while (Atomics.load(flags, requestFlag) === 0) Atomics.wait(flags, requestFlag, 0);
  Atomics.store(flags, requestFlag, 0);
  return receiveMessageOnPort(port).message;
}

function sendReply(reply) {
  port.postMessage(reply);
  Atomics.store(flags, replyFlag, 1);
  Atomics.notify(flags, replyFlag);
}

const micropython = await loadMicroPython({ stdout: () => {} });

for (const directory of sourceDirectories) {
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.py'))) {
    micropython.FS.writeFile(`/${fileName}`, readFileSync(join(directory, fileName)));
  }
}

micropython.registerJsModule('host', {
  exchange_json: (json) => {
    sendReply({ json });
    return receiveRequest();
  },
});

// This build collects garbage only between top-level calls, so each request is one such call.
for (;;) {
  const request = receiveRequest();
  try {
    sendReply({ json: micropython.pyimport('bridge').handle_call(request) });
  } catch (error) {
    sendReply({ error: error.message });
  }
}
