import { waitUntil } from './processes.mjs';

const EMAILED_CODE_PATTERN = /^[A-Z0-9]{4}-[A-Z0-9]{4}$/m;

/** Returns the messages that the SMTP sink at `inboxUrl` holds for `email`, newest first. */
async function listMessages(inboxUrl, email) {
  const response = await fetch(`${inboxUrl}/messages?${new URLSearchParams({ to: email })}`);
  return response.json();
}

/** Runs `sendMail`, waits for the message that it causes, and returns the code in it. */
export async function captureEmailedCode(inboxUrl, email, sendMail) {
  const previousCount = (await listMessages(inboxUrl, email)).length;
  await sendMail();
  const findNewMessage = async () => (await listMessages(inboxUrl, email)).at(-previousCount - 1);
  const message = await waitUntil(findNewMessage, { description: `mail to ${email}` });
  return message.text.match(EMAILED_CODE_PATTERN)[0];
}
