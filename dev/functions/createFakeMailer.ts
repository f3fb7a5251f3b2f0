import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from '../../functions/src/account/Mailer';
import { hashText } from '../../functions/src/common/tokens';

function getMailReference(firestore: Firestore, email: string) {
  return firestore.collection('devMail').doc(hashText(email));
}

/** Logs each subject, which holds the code, and keeps each address's last mail in the emulator. */
export function createFakeMailer({ firestore }: { firestore: Firestore }): Mailer {
  return {
    async sendMail(mail) {
      process.stdout.write(`Mail to ${mail.to}: ${mail.subject}\n`);
      await getMailReference(firestore, mail.to).set({ ...mail, sentAt: Date.now() });
    },
  };
}

export async function fetchMailedCode(firestore: Firestore, email: string): Promise<string> {
  const mail = await getMailReference(firestore, email).get();
  const code = /\d{6}/.exec(String(mail.get('subject')))?.[0];
  if (code === undefined) throw new Error(`No code was mailed to ${email}`);
  return code;
}
