/** Jest's global teardown. */
export default function stopBackend() {
  return globalThis.simulationBackend.stop();
}
