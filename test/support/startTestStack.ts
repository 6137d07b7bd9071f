import { findExecutable, SetupError } from '../../dev/stack/prerequisites';
import { type StackPart, startStack } from '../../dev/stack/startStack';

const startedParts = new Set<StackPart>();

/** Starts each part once per run, unless `EGARD_USE_RUNNING_STACK` selects the stack of `npm run dev`. */
export async function startTestStack(parts: StackPart[]): Promise<void> {
  if (parts.includes('preview') && findExecutable(['pdftoppm']) === undefined) {
    throw new SetupError('Poppler is missing: the tests read PDFs with pdftoppm, pdftotext and pdfinfo.');
  }
  const newParts = parts.filter((part) => !startedParts.has(part));
  if (process.env.EGARD_USE_RUNNING_STACK || newParts.length === 0) return;
  newParts.forEach((part) => startedParts.add(part));
  await startStack(newParts);
}
