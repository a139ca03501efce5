import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const REFUSED_ADDRESS = 'refused@example.com';

/** A real SMTP server that keeps each parsed message, and refuses the recipients in `refusedAddresses`. */
export async function startMailbox() {
  const messages = [];
  const refusedAddresses = new Set([REFUSED_ADDRESS]);
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(refusedAddresses.has(address) ? new Error('No such user') : null),
    onData: async (stream, session, done) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const listMessagesTo = (address) => messages.filter((message) => message.recipients.includes(address));
  return {
    port: listener.address().port,
    messages,
    refusedAddresses,
    listMessagesTo,
    readSignInCode: (address) => listMessagesTo(address).at(-1).subject.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
