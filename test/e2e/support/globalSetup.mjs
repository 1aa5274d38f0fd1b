import { startPreview } from '../../../dev/support/preview.mjs';
import { startTemporaryBackend } from '../../../dev/support/temporaryBackend.mjs';

/** Starts the preview and the real server once; the test workers inherit their addresses. */
export default async function startServices() {
  const preview = await startPreview();
  const backend = await startTemporaryBackend({ env: { CORS_ORIGINS: preview.url } });
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_INBOX_URL = backend.inboxUrl;
  process.env.E2E_SERVER_BINARY = backend.binaryPath;
  process.env.E2E_SERVER_ENV = JSON.stringify(backend.env);

  return async () => {
    preview.stop();
    await backend.stop();
  };
}
