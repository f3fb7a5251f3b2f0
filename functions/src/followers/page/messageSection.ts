import { countCharacters, MAX_ENCOURAGEMENT_LENGTH, MAX_SENDER_NAME_LENGTH } from '@vieira/core';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import type { WalkContent } from '../fetchWalkContent';
import type { Submission } from '../sendEncouragement';
import { renderIcon } from './icons';
import type { PageView } from './pageView';

const MAX_LENGTHS = { senderName: MAX_SENDER_NAME_LENGTH, text: MAX_ENCOURAGEMENT_LENGTH };
const OUTCOME_STYLES = {
  sent: { icon: 'check', tone: 'success' },
  walkFinished: { icon: 'flag', tone: 'primary' },
  rateLimited: { icon: 'clock', tone: 'warning' },
  notSent: { icon: 'signal', tone: 'danger' },
} as const;

type FieldName = keyof typeof MAX_LENGTHS;
type Outcome = keyof typeof OUTCOME_STYLES;

export interface FormState extends Submission {
  outcome?: Outcome;
  fieldErrors?: Partial<Record<FieldName, string[]>>;
}

function renderOutcome({ strings }: PageView, outcome: Outcome): Markup {
  const { icon, tone } = OUTCOME_STYLES[outcome];
  return html`<div class="notice ${tone}" role="status" tabindex="-1">
    ${renderIcon(icon)}
    <p>${strings.form[outcome]}</p>
  </div>`;
}

function getErrorText({ strings }: PageView, form: FormState, name: FieldName): string | null {
  const [errorKey] = form.fieldErrors?.[name] ?? [];
  if (errorKey === undefined) return null;
  return errorKey === 'tooLong'
    ? strings.form.formatTooLong(MAX_LENGTHS[name])
    : strings.form.required;
}

function renderForm(view: PageView, walkerName: string, form: FormState): Markup {
  const strings = view.strings.form;
  const nameError = getErrorText(view, form, 'senderName');
  const textError = getErrorText(view, form, 'text');
  // The fields have no `maxlength`: it counts an emoji twice and cuts off pasted text.
  return html`<form class="card" method="post" action="${view.createUrl('')}#message">
    <h2>${strings.formatTitle(walkerName)}</h2>
    ${form.outcome && renderOutcome(view, form.outcome)}
    <div id="not-sent" hidden>${renderOutcome(view, 'notSent')}</div>
    <input type="hidden" name="submissionId" value="${form.submissionId}" />
    <div class="field">
      <label for="sender-name">${strings.name}</label>
      <input
        id="sender-name"
        name="senderName"
        value="${form.senderName}"
        required
        autocomplete="given-name"
        aria-invalid="${String(nameError !== null)}"
        aria-describedby="name-error"
      />
      <p id="name-error" class="field-error">${nameError}</p>
    </div>
    <div class="field">
      <label for="text">${strings.message}</label>
      <span id="counter">${countCharacters(form.text)} / ${MAX_LENGTHS.text}</span>
      <textarea
        id="text"
        name="text"
        rows="3"
        required
        aria-invalid="${String(textError !== null)}"
        aria-describedby="text-error counter"
      >
${form.text}</textarea>
      <p id="text-error" class="field-error">${textError}</p>
    </div>
    <button class="button">${renderIcon('heart')} ${strings.send}</button>
  </form>`;
}

export function renderMessageSection(
  view: PageView,
  { status, walkerName }: WalkContent,
  form: FormState,
): Markup {
  // A message that a finished walk refused stays in its form.
  const isClosed = status === 'finished' && form.text === '';
  return html`<section id="message">
    ${isClosed ? renderOutcome(view, 'walkFinished') : renderForm(view, walkerName, form)}
  </section>`;
}
