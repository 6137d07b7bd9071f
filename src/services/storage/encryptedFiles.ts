import { idSchema } from '../../utils/seal/v1/fields';
import type { FileLocation, FileService } from '../device/types';
import type { AccountDatabase } from './accountDatabase';

export type EncryptedFileKind = 'attestation' | 'audio';

export interface EncryptedFiles {
  writeFile(kind: EncryptedFileKind, id: string, bytes: Uint8Array): Promise<void>;
  /** Null when the file is missing or cannot be decrypted. */
  readFile(kind: EncryptedFileKind, id: string): Promise<Uint8Array | null>;
  deleteFile(kind: EncryptedFileKind, id: string): Promise<void>;
  listIds(kind: EncryptedFileKind): Promise<string[]>;
}

export function createEncryptedFiles(files: FileService, { name, cipher }: AccountDatabase): EncryptedFiles {
  // Parsing keeps path separators out of `id`.
  const getLocation = (kind: EncryptedFileKind, id: string): FileLocation => ({
    root: 'documents',
    path: `${name}/${kind}/${idSchema.parse(id)}`,
  });

  return {
    writeFile: async (kind, id, bytes) => files.writeFile(getLocation(kind, id), cipher.encryptBytes(bytes)),
    async readFile(kind, id) {
      const ciphertext = await files.readFile(getLocation(kind, id));
      return ciphertext && cipher.decryptBytes(ciphertext);
    },
    deleteFile: async (kind, id) => files.deleteFile(getLocation(kind, id)),
    listIds: (kind) => files.listFiles({ root: 'documents', path: `${name}/${kind}` }),
  };
}
