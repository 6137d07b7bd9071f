/** Finds the machine-readable zone in recognised text and restores its fixed-width lines. */

type ZoneFormat = 'french_id_before_2021' | 'td1' | 'td3';

export interface ZoneLines {
  format: ZoneFormat;
  lines: string[];
}

const FILLER = '<';
const MIN_LINE_LENGTH = 30;
/** A digit, or a letter that recognition mistakes for one. */
const DIGIT = '[0-9OISBZG]';
/** `YYMMDD`, where an unknown month or day is filler, and its check digit. */
const BIRTH_DATE = `${DIGIT}{2}(?:${DIGIT}{2}|<<){2}${DIGIT}`;
const EXPIRY_DATE = `(?:${DIGIT}{6}|<{6})${DIGIT}`;

/** Recognition miscounts fillers, so each line is a head and a tail around a run of any length. */
function buildLinePattern(head: string, tail = ''): RegExp {
  return new RegExp(`^(${head})<*(${tail})$`);
}

const LAYOUTS: { format: ZoneFormat; lineLength: number; linePatterns: RegExp[] }[] = [
  {
    format: 'french_id_before_2021',
    lineLength: 36,
    linePatterns: [
      buildLinePattern('IDFRA.{1,25}?', `(?:${DIGIT}\\w\\w${DIGIT}{3})?`),
      buildLinePattern(`\\w{12}${DIGIT}.{0,14}?`, `${BIRTH_DATE}[FM]${DIGIT}`),
    ],
  },
  {
    format: 'td1',
    lineLength: 30,
    linePatterns: [
      buildLinePattern('[IAC].{14,29}?'),
      buildLinePattern(`${BIRTH_DATE}[FM<]${EXPIRY_DATE}.{1,14}?`, DIGIT),
      buildLinePattern('(?=.*<<)\\w.{0,29}?'),
    ],
  },
  {
    format: 'td3',
    lineLength: 44,
    linePatterns: [
      buildLinePattern('P.{5,43}?'),
      buildLinePattern(`.{9}${DIGIT}.{3}${BIRTH_DATE}[FM<]${EXPIRY_DATE}.{0,14}?`, `${DIGIT}{1,2}`),
    ],
  },
];

function cleanLine(line: string): string {
  return (
    line
      .normalize('NFKD')
      .toUpperCase()
      .replace(/«/g, '<<')
      .replace(/‹/g, '<')
      .replace(/[^A-Z0-9<]/g, '')
      .replace(/^1(?=[DRT][A-Z]{3})/, 'I')
      // A K inside a run of fillers is a misread filler.
      .replace(/<[K<]{2,}(<|$)/g, (run) => FILLER.repeat(run.length))
  );
}

function fitLine(line: string | undefined, pattern: RegExp, lineLength: number): string | null {
  const [, head, tail = ''] = pattern.exec(line ?? '') ?? [];
  if (head === undefined) return null;
  return head.padEnd(lineLength - tail.length, FILLER) + tail;
}

export function findZoneLines(recognizedText: string): ZoneLines | null {
  const candidates = recognizedText
    .split(/[\r\n]+/)
    .map(cleanLine)
    .filter((line) => line.includes(FILLER) || line.length >= MIN_LINE_LENGTH);

  for (const { format, lineLength, linePatterns } of LAYOUTS) {
    for (let start = 0; start < candidates.length; start++) {
      const lines = linePatterns.map((pattern, index) =>
        fitLine(candidates[start + index], pattern, lineLength),
      );
      if (lines.every((line) => line !== null)) return { format, lines };
    }
  }
  return null;
}
