import { z } from 'zod';

/** What the app and the callable functions exchange. */

/** Paris. */
export const SERVER_REGION = 'europe-west9';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export type Language = 'fr' | 'en';

export interface PublishSealRequest {
  sealedContent: string;
  sealedAt: string;
}
export interface PublishSealResponse {
  verifyToken: string;
}

export interface RequestSignInCodeRequest {
  email: string;
  language: Language;
}

export interface RedeemSignInCodeRequest {
  email: string;
  code: string;
}
export interface RedeemSignInCodeResponse {
  customToken: string;
}

export interface TranscribeAudioRequest {
  /** AAC in an MPEG-4 container. */
  audioBase64: string;
}
export interface TranscribeAudioResponse {
  /** Empty when the provider heard no speech. */
  text: string;
}

const refusalDetailsSchema = z.object({
  reason: z.enum([
    // Any callable.
    'invalid_request',
    'unauthenticated',
    'role_missing',
    'rate_limited',
    // publishSeal. Only the first two can succeed later with the same request.
    'original_not_published',
    'unsupported_version',
    'content_too_large',
    'content_malformed',
    'content_not_canonical',
    'requirements_not_met',
    'inconsistent_supersession',
    'foreign_content',
    'foreign_dossier',
    'foreign_original',
    'already_sealed',
    'already_superseded',
    // requestSignInCode and redeemSignInCode.
    'mail_unavailable',
    'invalid_code',
    'too_many_attempts',
    // transcribeAudio.
    'audio_too_large',
    'audio_too_long',
    'provider_error',
  ]),
});

/** The `details.reason` of the `HttpsError` with which a callable refuses a request. */
export type RefusalReason = z.infer<typeof refusalDetailsSchema>['reason'];

const refusalSchema = z.object({ details: refusalDetailsSchema });

/** Returns null when `error` is not a refusal, such as a network error or a server outage. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
