import { type ColorRole, SEAL_MARK } from '../../../../components/theme/tokens';
import { html, type Html } from '../../../../src/utils/encoding/html';
import type { LookupResult } from '../lookupResult';

interface StatusMark {
  colorRole: ColorRole;
  /** In the 72 × 72 box of the seal mark. */
  glyphPath: string;
}

const CROSS_PATH = 'M27 27l18 18M45 27L27 45';
const CLOCK_PATH = 'M36 22v15l9 6';
const ARROW_PATH = 'M24 36h24M38 26l10 10-10 10';
const EXCLAMATION_PATH = 'M36 23v17M36 48.5v.5';

const STATUS_MARKS: Record<LookupResult['status'], StatusMark> = {
  valid: { colorRole: 'success', glyphPath: SEAL_MARK.checkPath },
  match: { colorRole: 'success', glyphPath: SEAL_MARK.checkPath },
  altered: { colorRole: 'danger', glyphPath: CROSS_PATH },
  no_match: { colorRole: 'danger', glyphPath: CROSS_PATH },
  superseded: { colorRole: 'warning', glyphPath: ARROW_PATH },
  pending: { colorRole: 'muted', glyphPath: CLOCK_PATH },
  rate_limited: { colorRole: 'muted', glyphPath: CLOCK_PATH },
  invalid_input: { colorRole: 'muted', glyphPath: EXCLAMATION_PATH },
  malformed_link: { colorRole: 'muted', glyphPath: EXCLAMATION_PATH },
  unavailable: { colorRole: 'muted', glyphPath: EXCLAMATION_PATH },
};

/** Only a verdict gets the ring of the seal: a neutral state must not look like a stamp. */
export function renderStatusMark(status: LookupResult['status']): Html {
  const { colorRole, glyphPath } = STATUS_MARKS[status];
  const { size, tickRadius, tickDashes, circleRadius } = SEAL_MARK;
  const center = size / 2;
  const outline =
    colorRole === 'muted'
      ? html`<circle cx="${center}" cy="${center}" r="${tickRadius}" stroke-width="2" />`
      : html`<circle
            cx="${center}"
            cy="${center}"
            r="${tickRadius}"
            stroke-width="3"
            stroke-dasharray="${tickDashes}"
          />
          <circle cx="${center}" cy="${center}" r="${circleRadius}" stroke-width="2" />`;
  return html`<svg class="mark ${colorRole}" viewBox="0 0 ${size} ${size}" aria-hidden="true">
    ${outline}
    <path d="${glyphPath}" stroke-width="3" />
  </svg>`;
}

const ICON_PATHS = {
  document: 'M11 21H5V3h9l5 5v5M13 3v6h6M14.5 19l2.5 2.5 4.5-4.5',
  chevron: 'M9.5 7l5 5-5 5',
  error: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7.5V13M12 16.4v.1',
};

export function renderIcon(iconName: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon ${iconName}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[iconName]}" stroke-width="2" />
  </svg>`;
}
