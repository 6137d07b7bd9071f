import { html, type Html } from '../../../../src/utils/encoding/html';
import { formatTimestamp } from '../../../../src/utils/format/timestamp';
import type { Language } from '../../../../src/utils/server/contracts';
import type { LookupResult } from '../lookupResult';
import { renderIcon } from './icons';
import { PAGE_STRINGS } from './pageStrings';
import { renderIdentityForm } from './renderIdentityForm';

type Fact = [label: string, value: string];

function renderFacts(facts: Fact[]): Html {
  const rows = facts.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="card">${rows}</dl>`;
}

function renderSealFacts(sealedAt: string, surnameInitial: string | null, language: Language): Html {
  const { facts } = PAGE_STRINGS[language];
  return renderFacts([
    [facts.sealedAt, formatTimestamp(sealedAt)],
    [facts.fingerprint, facts.fingerprintMatches],
    [facts.surnameInitial, surnameInitial === null ? '—' : `${surnameInitial}.`],
  ]);
}

function renderCollapsedForm(actionUrl: string, language: Language): Html {
  const { heading, open } = PAGE_STRINGS[language].form;
  return html`<h2>${heading}</h2>
    <details class="card">
      <summary>${renderIcon('document')}<span>${open}</span>${renderIcon('chevron')}</summary>
      ${renderIdentityForm(null, actionUrl, language)}
    </details>`;
}

/** Renders what follows the title and the advice: the facts, the form or the next step. */
export function renderDetails(result: LookupResult, sealPath: string, language: Language): Html | null {
  const strings = PAGE_STRINGS[language];
  const actionUrl = `${sealPath}/match?lang=${language}`;
  const renderSealLink = (label: string): Html =>
    html`<a class="button" href="${sealPath}?lang=${language}">${label}</a>`;

  switch (result.status) {
    case 'valid':
      return html`${renderSealFacts(result.sealedAt, result.surnameInitial, language)}
      ${renderCollapsedForm(actionUrl, language)}`;
    case 'superseded':
      return renderSealFacts(result.sealedAt, result.surnameInitial, language);
    case 'altered':
      return renderFacts([[strings.facts.fingerprint, strings.facts.fingerprintDiffers]]);
    case 'pending':
    case 'unavailable':
      return renderSealLink(strings.retry);
    case 'match':
      return html`<dl class="card">
          <div class="stacked">
            <dt>${strings.facts.documentTitle}</dt>
            <dd lang="fr">${result.documentTitle}</dd>
          </div>
        </dl>
        <p class="note">${strings.form.scopeNote}</p>
        ${renderSealLink(strings.backToSeal)}`;
    case 'no_match':
    case 'invalid_input':
      return html`<div class="card">${renderIdentityForm(result.form, actionUrl, language)}</div>`;
    case 'rate_limited':
      return renderSealLink(strings.backToSeal);
    case 'malformed_link':
      return null;
  }
}
