import { SECOND_MS } from '@vieira/core';
import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { GetSetting } from '../common/settings';
import type { Mailer } from './Mailer';

const SEND_TIMEOUT_MS = 20 * SECOND_MS;

export function createSmtpMailer({ getSetting }: { getSetting: GetSetting }): Mailer {
  return {
    async sendMail(mail) {
      const transport = createTransport(getSetting('SMTP_URL'));
      await pTimeout(transport.sendMail({ ...mail, from: getSetting('MAIL_FROM') }), {
        milliseconds: SEND_TIMEOUT_MS,
        message: `The server at SMTP_URL did not accept the mail within ${SEND_TIMEOUT_MS} ms`,
      });
    },
  };
}
