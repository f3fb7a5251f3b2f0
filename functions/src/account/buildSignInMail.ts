import { LIGHT_COLORS, SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@vieira/core';
import { html } from 'hono/html';
import type { Mail } from './Mailer';

const STRINGS: Record<Language, { title: string; instruction: string; warning: string }> = {
  en: {
    title: 'Your Vieira code',
    instruction: `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
    warning: 'Never share this code. If you did not ask for it, you can ignore this email.',
  },
  es: {
    title: 'Tu código de Vieira',
    instruction: `Escríbelo en la app antes de ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. Solo sirve una vez.`,
    warning: 'No compartas este código. Si no lo has pedido, puedes ignorar este correo.',
  },
  it: {
    title: 'Il tuo codice Vieira',
    instruction: `Inseriscilo nell’app entro ${SIGN_IN_CODE_LIFETIME_MINUTES} minuti. Vale una sola volta.`,
    warning: 'Non condividere questo codice. Se non l’hai richiesto, puoi ignorare questa email.',
  },
  de: {
    title: 'Dein Vieira-Code',
    instruction: `Gib ihn innerhalb von ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten in der App ein. Er gilt nur einmal.`,
    warning: 'Gib diesen Code nie weiter. Hast du ihn nicht angefordert, ignoriere diese E-Mail.',
  },
};

export async function buildSignInMail(to: string, code: string, language: Language): Promise<Mail> {
  const { title, instruction, warning } = STRINGS[language];
  const { primaryText, primaryTint, text, textMuted } = LIGHT_COLORS;
  const body = await html`
    <div lang="${language}" style="max-width:420px;font-family:sans-serif;color:${text}">
      <h1 style="font-size:22px;color:${primaryText}">${title}</h1>
      <p style="padding:16px;border-radius:16px;background:${primaryTint};text-align:center">
        <strong style="font-size:32px;letter-spacing:8px">${code}</strong>
      </p>
      <p>${instruction}</p>
      <p style="font-size:14px;color:${textMuted}">${warning}</p>
    </div>
  `;
  return {
    to,
    subject: `${title}: ${code}`,
    text: [`${title}: ${code}`, instruction, warning].join('\n\n'),
    html: body.toString(),
  };
}
