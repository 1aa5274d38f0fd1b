import http from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './processes.mjs';

function formatInbox(messages) {
  const sections = messages.map(
    ({ to, subject, text }) => `To: ${to.join(', ')}\nSubject: ${subject}\n\n${text}`,
  );
  return sections.join(`\n${'-'.repeat(72)}\n`) || 'No messages yet.';
}

/**
 * Starts an SMTP server that keeps every message in memory, and an HTTP inbox that lists them,
 * newest first: `/` as text, and `/messages?to=ADDRESS` as JSON.
 */
export async function startSmtpSink({ smtpPort = 0, inboxPort = 0 } = {}) {
  const messages = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address);
      simpleParser(stream).then(({ subject, text, html }) => {
        messages.unshift({ to, subject, text, html });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-connection raises ECONNRESET here.
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));

  const inboxServer = http.createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname === '/messages') {
      const received = messages.filter((message) => message.to.includes(searchParams.get('to')));
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(received));
    } else {
      response.setHeader('Content-Type', 'text/plain; charset=utf-8').end(formatInbox(messages));
    }
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server, smtpPort)}`,
    inboxUrl: `http://127.0.0.1:${await listenOnLoopback(inboxServer, inboxPort)}`,
    async stop() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
