import { z } from 'zod';

const requiredSchema = z.string({ error: 'is not set' }).trim().min(1, 'is empty');

/** The environment variables that a build embeds. None is a secret. */
export const buildSettingsSchema = z.object({
  EGARD_FIREBASE_API_KEY: requiredSchema,
  EGARD_FIREBASE_PROJECT_ID: requiredSchema,
  EGARD_FIREBASE_APP_ID: requiredSchema,
  EGARD_VERIFICATION_BASE_URL: requiredSchema
    .regex(/^https:\/\/[\w.-]+\/?$/, 'must be an https origin without a path')
    .transform((url) => url.replace(/\/$/, '')),
});
type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Marks the values of `.env.example`, which are enough to bundle the app and not to run it. */
const PLACEHOLDER_MARKER = 'placeholder';

/** Throws with every missing or invalid variable. A native build on EAS also refuses placeholders. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const result = buildSettingsSchema.safeParse(environment);
  if (!result.success) {
    const issueMessages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid build settings: ${issueMessages.join('; ')}. See .env.example.`);
  }
  const placeholderNames = Object.entries(result.data)
    .filter(([, value]) => value.includes(PLACEHOLDER_MARKER))
    .map(([name]) => name);
  if (environment.EAS_BUILD === 'true' && placeholderNames.length > 0) {
    throw new Error(`Invalid build settings: placeholder value in ${placeholderNames.join(', ')}`);
  }
  return result.data;
}
