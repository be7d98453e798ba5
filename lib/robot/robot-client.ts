import { startHandshake } from './handshake';
import { createLineBuffer } from './line-buffer';
import { parseReport, type Report } from './parse-report';
import { MAX_RUN_ID } from './protocol';
import type { RobotConnection, RobotLink } from './robot-link';
import type { CloseReason, RunEvent } from './run-event';
import { startRunSession, type RunSession } from './run-session';
import { createWriteQueue } from './write-queue';

export interface RobotClient {
  /** Uploads and runs `code`. Throws if a run is active or the connection is closed. */
  runProgram: (code: string, onEvent: (event: RunEvent) => void) => void;
  /** Makes `STOP` the next write. Does nothing if no run is active. */
  stopProgram: () => void;
  /** Speeds are -100 to 100. Ignored until the robot reports `REMOTE`. */
  setDriveSpeeds: (left: number, right: number) => void;
  identifyRobot: () => void;
  /** Writes `STOP`, then closes the connection. Never rejects. */
  disconnectDevice: () => Promise<void>;
}

interface ClientOptions {
  /** Aborting rejects a pending attempt. */
  signal: AbortSignal;
  /** Called once if an established connection ends for any reason except `disconnectDevice`. */
  onConnectionLost: () => void;
}

interface ProtocolEndpoint {
  client: RobotClient;
  handshakeResult: Promise<boolean>;
  handleReport: (report: Report) => void;
  closeConnection: (reason: CloseReason) => void;
}

function createEndpoint(connection: RobotConnection, onLost: () => void): ProtocolEndpoint {
  const writeQueue = createWriteQueue(connection.writeBytes, () =>
    closeConnection(session?.getPhase() === 'uploading' ? 'upload-failed' : 'link-lost'),
  );
  let session: RunSession | undefined;
  let runId = 0;
  let isClosed = false;
  const handshake = startHandshake(writeQueue);

  function endProtocol(reason: CloseReason): void {
    isClosed = true;
    writeQueue.dropPendingWrites();
    handshake.cancelHandshake();
    session?.endSession({ type: 'closed', reason });
  }

  // The robot stops on link loss, so disconnecting is the safe response to every failure.
  function closeConnection(reason: CloseReason): void {
    if (isClosed) return;
    endProtocol(reason);
    void connection.disconnectDevice();
    onLost();
  }

  const client: RobotClient = {
    runProgram: (code, onEvent) => {
      if (isClosed) throw new Error('runProgram requires an open connection.');
      if (session && session.getPhase() !== 'ended') {
        throw new Error(`runProgram was called while run ${runId} is ${session.getPhase()}.`);
      }
      runId = (runId % MAX_RUN_ID) + 1;
      session = startRunSession({
        code,
        runId,
        mtu: connection.mtu,
        writeQueue,
        onEvent,
        onTimeout: () => closeConnection('link-lost'),
      });
    },
    stopProgram: () => session?.requestStop(),
    setDriveSpeeds: (left, right) => session?.setDriveSpeeds(left, right),
    identifyRobot: () => {
      if (!isClosed) writeQueue.enqueueCommand({ type: 'identify' });
    },
    disconnectDevice: async () => {
      if (isClosed) return;
      endProtocol('requested');
      writeQueue.enqueueCommand({ type: 'stop' });
      await writeQueue.waitUntilIdle();
      await connection.disconnectDevice();
    },
  };

  return {
    client,
    handshakeResult: handshake.result,
    handleReport: (report) => (session ?? handshake).handleReport(report),
    closeConnection,
  };
}

/** Connects to the robot and resolves once it has answered the handshake. */
export async function connectRobotClient(
  link: Pick<RobotLink, 'connectDevice'>,
  deviceId: string,
  { signal, onConnectionLost }: ClientOptions,
): Promise<RobotClient> {
  if (signal.aborted) throw new Error(`The connection attempt to ${deviceId} was aborted.`);
  const lineBuffer = createLineBuffer();
  let endpoint: ProtocolEndpoint | null = null;
  let isEstablished = false;

  const connection = await link.connectDevice(deviceId, {
    signal,
    onNotification: (bytes) => {
      for (const line of lineBuffer.appendBytes(bytes)) {
        const report = parseReport(line);
        if (report) endpoint?.handleReport(report);
      }
    },
    onLinkLoss: () => endpoint?.closeConnection('link-lost'),
  });
  endpoint = createEndpoint(connection, () => {
    if (isEstablished) onConnectionLost();
  });

  const isEchoed = await endpoint.handshakeResult;
  if (!isEchoed || signal.aborted) {
    endpoint.closeConnection('requested');
    throw new Error(`The handshake with device ${deviceId} did not complete.`);
  }
  isEstablished = true;
  return endpoint.client;
}
