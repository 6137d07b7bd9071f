import { html, type Html } from '../../../../src/utils/encoding/html';
import { MAX_TEXT_LENGTH } from '../../../../src/utils/limits';
import type { Language } from '../../../../src/utils/server/contracts';
import type { IdentityForm } from '../identityForm';
import { renderIcon } from './icons';
import { getDateErrorMessage, PAGE_STRINGS } from './pageStrings';

interface Field {
  name: string;
  label: string;
  hint: string;
  value: string;
  errorMessage: string | null;
}

function renderField({ name, label, hint, value, errorMessage }: Field): Html {
  const message =
    errorMessage === null
      ? html`<p id="${name}-message" class="note">${hint}</p>`
      : html`<p id="${name}-message" class="field-error">${renderIcon('error')}${errorMessage}</p>`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      maxlength="${MAX_TEXT_LENGTH}"
      required
      autocorrect="off"
      spellcheck="false"
      aria-describedby="${name}-message"
      aria-invalid="${String(errorMessage !== null)}"
    />
    ${message}
  </div>`;
}

/** `form` is the previous submission, whose text is kept, or null for an empty form. */
export function renderIdentityForm(form: IdentityForm | null, actionUrl: string, language: Language): Html {
  const strings = PAGE_STRINGS[language].form;
  const surnameField = renderField({
    name: 'surname',
    label: strings.surname,
    hint: strings.surnameHint,
    value: form?.surnameText ?? '',
    errorMessage: form?.surnameKey === '' ? strings.surnameRequired : null,
  });
  const birthDateField = renderField({
    name: 'birthDate',
    label: strings.birthDate,
    hint: strings.birthDateHint,
    value: form?.birthDateText ?? '',
    errorMessage:
      form?.birthDate.ok === false ? getDateErrorMessage(form.birthDate.errorKey, language) : null,
  });
  return html`<form method="post" action="${actionUrl}" autocomplete="off">
    ${surnameField} ${birthDateField}
    <button class="button primary">${strings.submit}</button>
    <p class="note">${strings.scopeNote}</p>
  </form>`;
}
