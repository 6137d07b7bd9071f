const EMULATOR_VARIABLES = ['FIREBASE_AUTH_EMULATOR_HOST', 'FIRESTORE_EMULATOR_HOST'];

/** Returns the project to administer. There is no default, so no command reaches a project by accident. */
export function getTargetProjectId(environment: Partial<Record<string, string>>): string {
  const projectId = environment.GOOGLE_CLOUD_PROJECT ?? environment.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');

  const unsetVariables = EMULATOR_VARIABLES.filter((name) => !environment[name]);
  const usesEmulators = projectId.startsWith('demo-') || unsetVariables.length < EMULATOR_VARIABLES.length;
  if (usesEmulators && unsetVariables.length > 0) {
    throw new Error(`To run against the emulators, also set ${unsetVariables.join(' and ')}`);
  }
  return projectId;
}
