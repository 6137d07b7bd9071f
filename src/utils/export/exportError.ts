export type ExportErrorReason =
  | 'not_an_export'
  | 'truncated'
  | 'damaged'
  | 'wrong_passphrase'
  | 'other_account'
  | 'newer_version'
  | 'file_too_large'
  | 'too_many_entries'
  | 'entry_too_large'
  | 'unsupported_scrypt';

/** A refusal to read or write an export. `message` never holds decrypted content. */
export class ExportError extends Error {
  readonly reason: ExportErrorReason;

  constructor(reason: ExportErrorReason, message: string) {
    super(message);
    this.name = 'ExportError';
    this.reason = reason;
  }
}
