import { execFileSync } from 'node:child_process';
import { createInterface } from 'node:readline';

import {
  isProcessRunning,
  startProcess,
  stopProcess,
  waitUntil,
} from '../../../dev/support/processes.mjs';

/** With SIGXFSZ ignored, a write past the file size limit fails as one to a full disk does. */
const LAUNCH_SCRIPT = 'trap "" XFSZ; exec "$0" serve';

const formatMessageField = (message) => `"message":"${message}"`;

/**
 * Starts a server process and collects its log. The process selects its own port, since a port
 * that was free a moment earlier can be taken by a concurrent test.
 */
export async function startInstance(binaryPath, env) {
  const child = startProcess('sh', ['-c', LAUNCH_SCRIPT, binaryPath], {
    stdio: ['ignore', 'inherit', 'pipe'],
    env: { ...env, LISTEN_ADDRESS: '127.0.0.1:0', RUST_LOG: 'warn,pinproof_server=info' },
  });
  const logLines = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));
  const isClosed = () => !isProcessRunning(child) && child.stderr.readableEnded;

  const listLogEntries = (message) =>
    logLines
      .filter((line) => line.includes(formatMessageField(message)))
      .map((line) => JSON.parse(line));

  function waitForLogLine(text) {
    const findLine = () => {
      const line = logLines.find((candidate) => candidate.includes(text));
      if (!line && isClosed()) throw new Error(`The server exited:\n${logLines.join('\n')}`);
      return line;
    };
    return waitUntil(findLine, { description: `a log line with ${text}` });
  }

  const waitForLogEntry = async (message) =>
    JSON.parse(await waitForLogLine(formatMessageField(message)));

  async function waitForExitCode() {
    await waitUntil(isClosed, { description: `the exit of process ${child.pid}` });
    return child.exitCode;
  }

  /** SIGSTOP is asynchronous: on a busy machine, the process runs on for some milliseconds. */
  async function suspendProcess() {
    child.kill('SIGSTOP');
    const isSuspended = () => execFileSync('ps', ['-o', 'state=', '-p', child.pid]).includes('T');
    await waitUntil(isSuspended, { description: `the suspension of process ${child.pid}` });
  }

  const { address } = await waitForLogEntry('listening');
  return {
    url: `http://${address}`,
    child,
    listLogEntries,
    waitForLogLine,
    waitForLogEntry,
    waitForExitCode,
    suspendProcess,
    kill: () => stopProcess(child, 'SIGKILL'),
  };
}
