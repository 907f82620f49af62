import type {Language, Phrase} from '../../../contract/language.ts';
import type {Refusal} from '../http/refusal.ts';
import {html, type Html} from './html.ts';

export interface Field {
  name: string;
  label: Phrase;
  hint?: Phrase;
  initial?: string;
  autocomplete?:
    'username' | 'current-password' | 'new-password' | 'name' | 'one-time-code';
  /** Makes the field a box that posts "yes" when it is ticked. */
  checkbox?: true;
  /** Makes the field a list to choose from, by value. */
  choices?: Record<string, Phrase>;
}

export interface Link {
  href: string;
  label: Phrase;
}

export interface Form {
  title: Phrase;
  intro?: Phrase;
  /** With its content as text, for someone who cannot scan it. */
  qrCode?: {image: string; text: string};
  fields: Field[];
  button: Phrase;
  links?: Link[];
  /** Small print at the end. */
  note?: Phrase;
}

export interface FormState {
  address: string;
  language: Language;
  typed: Record<string, unknown>;
  refusal?: Refusal;
}

function control(field: Field, {typed, language, refusal}: FormState): Html {
  const {name, choices, autocomplete} = field;
  const given = typed[name];
  const value = typeof given === 'string' ? given : field.initial;
  const invalid = String(Boolean(refusal?.fields?.[name]));
  const shared = html`id="${name}" name="${name}" aria-invalid="${invalid}"
  aria-describedby="${name}-note"`;
  if (choices) {
    const options = Object.entries(choices).map(
      ([choice, label]) =>
        html`<option value="${choice}" ${choice === value && 'selected'}>
          ${label[language]}
        </option>`,
    );
    return html`<select ${shared}>
      ${options}
    </select>`;
  }
  if (field.checkbox) {
    return html`<input
      ${shared}
      type="checkbox"
      value="yes"
      ${value === 'yes' && 'checked'} />`;
  }
  const isSecret = autocomplete?.endsWith('password');
  return html`<input
    ${shared}
    required
    type="${isSecret ? 'password' : 'text'}"
    value="${!isSecret && value}"
    autocomplete="${autocomplete ?? 'off'}"
    autocapitalize="${autocomplete === 'username' || autocomplete === 'one-time-code' ? 'none' : 'words'}" />`;
}

function fieldView(field: Field, state: FormState): Html {
  const problem = state.refusal?.fields?.[field.name];
  const label = field.label[state.language];
  const labelled = field.checkbox
    ? html`<label class="box">${control(field, state)}${label}</label>`
    : html`<label for="${field.name}">${label}</label>${control(field, state)}`;
  return html`${labelled}
    <small id="${field.name}-note" class="${problem && 'problem'}"
      >${(problem ?? field.hint)?.[state.language]}</small
    >`;
}

export function formView(form: Form, state: FormState): Html {
  const {language, refusal} = state;
  const {qrCode, note} = form;
  const shownBesideField = form.fields.some(
    ({name}) => refusal?.fields?.[name],
  );
  return html`${form.intro && html`<p>${form.intro[language]}</p>`}
    ${qrCode && html`<p class="key"><img src="${qrCode.image}" alt="" /><code>${qrCode.text}</code></p>`}
    ${refusal && !shownBesideField && html`<p class="problem" role="alert">${refusal.phrase[language]}</p>`}
    <form method="post" action="${state.address}">
      ${form.fields.map(field => fieldView(field, state))}
      <button type="submit">${form.button[language]}</button>
    </form>
    ${form.links?.map(({href, label}) => html`<div><a href="${href}">${label[language]}</a></div>`)}
    ${note && html`<small class="note">${note[language]}</small>`}`;
}
