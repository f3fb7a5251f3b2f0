import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { listenOnLoopback } from '../../../test/utils/listenOnLoopback';
import { buildSignInMail } from './buildSignInMail';
import { createSmtpMailer } from './createSmtpMailer';

const MAIL = { to: 'anna@example.com', subject: 'Subject', text: 'Text' };

/** Starts a loopback SMTP server. Returns a mailer for it and every line that it receives. */
async function startSmtpServer(recipientReply = '250 OK') {
  const replies: Partial<Record<string, string>> = { RCPT: recipientReply, DATA: '354 Continue' };
  const lines: string[] = [];
  const server = createServer((socket) => {
    let isReadingData = false;
    socket.write('220 Ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      lines.push(line);
      if (isReadingData && line !== '.') return;
      isReadingData = line === 'DATA';
      socket.write(`${replies[line.slice(0, 4)] ?? '250 OK'}\r\n`);
    });
  });
  const url = `smtp://${await listenOnLoopback(server)}`;
  const getSetting = (name: string) => (name === 'SMTP_URL' ? url : 'Vieira <code@vieira.example>');
  return { mailer: createSmtpMailer({ getSetting }), lines };
}

it('addresses the envelope from MAIL_FROM to the recipient', async () => {
  const { mailer, lines } = await startSmtpServer();
  await mailer.sendMail(MAIL);
  expect(lines.slice(1, 3)).toEqual([
    'MAIL FROM:<code@vieira.example>',
    'RCPT TO:<anna@example.com>',
  ]);
});

it.each([
  ['en', 'Your Vieira code: 012345'],
  ['es', 'Tu c=C3=B3digo de Vieira: 012345'],
  ['it', 'Il tuo codice Vieira: 012345'],
  ['de', 'Dein Vieira-Code: 012345'],
] as const)('delivers the sign-in code in %s', async (language, expectedLine) => {
  const { mailer, lines } = await startSmtpServer();
  await mailer.sendMail(await buildSignInMail(MAIL.to, '012345', language));
  expect(lines).toContain(expectedLine);
});

it('fails when the server refuses the recipient', async () => {
  const { mailer } = await startSmtpServer('550 No such user');
  await expect(mailer.sendMail(MAIL)).rejects.toThrow('No such user');
});
