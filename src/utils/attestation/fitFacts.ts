import type { AttestationFacts, FactRow } from './attestationFacts';

/** The geometry of the facts block, shared by the style sheet and by the estimate of its height. */
export const FACTS_LAYOUT = {
  widthPt: 495,
  fontSizePt: 10.5,
  lineHeightPt: 13.5,
  rowPaddingPt: 3,
  rowBorderPt: 0.75,
  headingHeightPt: 33,
  labelWidthPt: 136,
  callWidthPt: 240,
} as const;

const MAX_HEIGHT_PT = 345;
const MIN_SCALE = 0.1;
const SCALE_STEP = 0.98;
const ROW_SPACING_PT = 2 * FACTS_LAYOUT.rowPaddingPt + FACTS_LAYOUT.rowBorderPt;

interface FactsFit {
  /** 1 unless the text is too long for the page. */
  scale: number;
  /** The height on the page, after scaling. */
  heightPt: number;
}

/** An upper bound of the advance width in the attestation's fonts. */
function estimateCharacterWidthEm(character: string): number {
  if (/[MWmw@%]/.test(character)) return 1.05;
  if (/[A-Z]/.test(character)) return 0.8;
  return /[ -~à-åç-ÿ’]/.test(character) ? 0.66 : 1.3;
}

function estimateWordWidthsPt({ value }: FactRow): number[] {
  return value
    .split(' ')
    .map((word) => [...word, ' '].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0))
    .map((widthEm) => widthEm * FACTS_LAYOUT.fontSizePt);
}

/** Wraps as a browser does: a word that does not fit starts a line, and breaks if it is longer. */
function countLines(wordWidthsPt: number[], lineWidthPt: number): number {
  let lineCount = 0;
  let remainingWidthPt = 0;
  for (const wordWidthPt of wordWidthsPt) {
    if (wordWidthPt > remainingWidthPt) {
      const addedLineCount = Math.ceil(wordWidthPt / lineWidthPt);
      lineCount += addedLineCount;
      remainingWidthPt = addedLineCount * lineWidthPt;
    }
    remainingWidthPt -= wordWidthPt;
  }
  return lineCount;
}

function estimateHeightPt(rowWordWidthsPt: number[][], callCount: number, scale: number): number {
  const { labelWidthPt, callWidthPt, lineHeightPt, headingHeightPt } = FACTS_LAYOUT;
  const widthPt = FACTS_LAYOUT.widthPt / scale;
  const lineCounts = rowWordWidthsPt.map((wordWidthsPt) => countLines(wordWidthsPt, widthPt - labelWidthPt));
  if (callCount > 0) lineCounts.push(Math.ceil(callCount / Math.floor(widthPt / callWidthPt)));
  const headingsHeightPt = (callCount > 0 ? 3 : 2) * headingHeightPt;
  const rowsHeightPt = lineCounts.reduce((sum, count) => sum + count * lineHeightPt + ROW_SPACING_PT, 0);
  return (headingsHeightPt + rowsHeightPt) * scale;
}

/**
 * Finds the largest scale at which `facts` leave room for the rest of the page. Android prints
 * without JavaScript, so the height is estimated here, and it raises any font below 8 px, so the
 * block is scaled as a whole.
 */
export function fitFacts({ nurseRows, deceasedRows, calls }: AttestationFacts): FactsFit {
  const rowWordWidthsPt = [...nurseRows, ...deceasedRows].map(estimateWordWidthsPt);
  for (let scale = 1; ; scale *= SCALE_STEP) {
    const heightPt = estimateHeightPt(rowWordWidthsPt, calls.length, scale);
    if (heightPt <= MAX_HEIGHT_PT || scale < MIN_SCALE) return { scale, heightPt };
  }
}
