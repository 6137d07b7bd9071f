import { PROJECT_ID } from '../emulators/config';
import { LOGINS } from '../seed/logins';

const FORBIDDEN_TEXTS = [
  PROJECT_ID,
  ...Object.values(LOGINS).flatMap(({ email, password }) => [email, password]),
];

/** Metro writes the paths of a source map from the repository root. */
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\//;

/** Lists the test logins in `code`, and the files of dev/ and test/ among its `sourcePaths`. */
export function listBundleLeaks(code: string, sourcePaths: string[]): string[] {
  return [
    ...new Set(FORBIDDEN_TEXTS.filter((text) => code.includes(text))),
    ...sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)),
  ];
}
