import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_HOST, PORTS } from '../../../dev/emulators/config';

export const CALLERS = [
  'owner',
  'ownerWithoutRole',
  'otherNurse',
  'accountWithoutRole',
  'anonymous',
] as const;
export type Caller = (typeof CALLERS)[number];
export type Database = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

export interface RulesEnvironment {
  getDatabase(caller: Caller): Database;
  /** Writes as the server does, whatever the rules. */
  seedDocument(documentPath: string, data: object): Promise<void>;
  deleteDocument(documentPath: string): Promise<void>;
  close(): Promise<void>;
}

/** Returns the uid whose documents `caller` tries to reach. */
export function getOwnerUid(caller: Caller): string {
  return caller === 'ownerWithoutRole' ? caller : 'owner';
}

/** Loads firestore.rules into a project of its own. Each signed-in caller's uid is its name. */
export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: EMULATOR_HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  const databases = new Map<Caller, Database>();
  const rulesEnvironment: RulesEnvironment = {
    getDatabase(caller) {
      const database =
        databases.get(caller) ??
        (caller === 'anonymous'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller)
        ).firestore();
      databases.set(caller, database);
      return database;
    },
    seedDocument: (documentPath, data) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(documentPath).set(data)),
    deleteDocument: (documentPath) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(documentPath).delete()),
    async close() {
      await environment.clearFirestore();
      await environment.cleanup();
    },
  };
  await rulesEnvironment.seedDocument('roles/owner', { role: 'nurse' });
  await rulesEnvironment.seedDocument('roles/otherNurse', { role: 'nurse' });
  return rulesEnvironment;
}
