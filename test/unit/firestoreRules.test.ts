import { readFileSync } from 'node:fs';

import { auditEventSchema, draftDossierSchema } from '../../src/utils/dossier/schema';
import { nurseSchema } from '../../src/utils/nurse/schema';
import { deceasedSchema } from '../../src/utils/seal/v1/dossier';
import { citySchema } from '../../src/utils/seal/v1/fields';
import { deletionEventSchema } from '../../src/utils/sync/deletionEvent';

const rules = readFileSync('firestore.rules', 'utf8');

/** Returns the strings of the first list literal that follows `marker` in the rules. */
function readListAfter(marker: string): string[] {
  const listLiteral = /\[[^\]]*\]/.exec(rules.slice(rules.indexOf(marker)))?.[0] ?? '[]';
  return JSON.parse(listLiteral.replaceAll("'", '"')).sort();
}

test.each([
  ['hasOnlyDraftKeys', draftDossierSchema],
  ['hasOnlyDeceasedKeys', deceasedSchema],
  ['hasOnlyCityKeys', citySchema],
  ['hasOnlyNurseKeys', nurseSchema],
  ['hasOnlyEventKeys', auditEventSchema],
  ['hasOnlyDeletionKeys', deletionEventSchema],
])('%s allows exactly the keys of its schema', (functionName, schema) => {
  expect(readListAfter(`function ${functionName}(`)).toEqual(Object.keys(schema.shape).sort());
});

test('the rules allow exactly the event types of the schema', () => {
  expect(readListAfter('event.eventType in')).toEqual([...auditEventSchema.shape.eventType.options].sort());
});
