import { waitUntil } from '../../../dev/support/processes.mjs';
import { buildEvidenceMutations } from './requests.mjs';

const BATCH_SIZE = 5;

/**
 * Creates records in `event` through each of `clients`, until a request of that client fails.
 * Resolves once `batchCount` requests have been acknowledged, while the writers continue.
 */
export async function startWriters(clients, event, batchCount = 12) {
  const acknowledged = [];
  const unacknowledged = [];
  const errors = [];

  async function writeUntilFailure(client) {
    for (;;) {
      const mutations = buildEvidenceMutations(event, BATCH_SIZE);
      try {
        await client.sendMutations(mutations);
      } catch (error) {
        unacknowledged.push(...mutations);
        errors.push(error);
        return;
      }
      acknowledged.push(...mutations);
    }
  }

  const writers = Promise.all(clients.map(writeUntilFailure));
  await waitUntil(() => acknowledged.length >= batchCount * BATCH_SIZE, {
    description: `${batchCount} acknowledged batches`,
    intervalMs: 7,
  });
  return { waitForFailure: () => writers.then(() => ({ acknowledged, unacknowledged, errors })) };
}
