/** The clear `README.txt` of every export. It must be enough to decrypt the file without the app. */
export const README_TEXT = `EXPORT CHIFFRÉ ÉGARD, FORMAT 1

Ce fichier contient un profil, des dossiers et leurs attestations. Il ne s’ouvre qu’avec la phrase
secrète choisie lors de l’export, que personne ne peut retrouver. Conservez le fichier ZIP tel quel.

Sur un téléphone : dans Égard, ouvrez Profil, puis « Importer un export ».
Sur un ordinateur, depuis le code source d’Égard :
  npm run decrypt-export -- <fichier> <répertoire de sortie>

Avec toute bibliothèque scrypt et NaCl (les valeurs binaires sont en base64) :
1. Clé = 32 octets de scrypt sur la phrase secrète (NFKC, UTF-8), avec salt, N, r et p de header.json.
2. Ouvrez manifest.bin avec secretbox (XSalsa20-Poly1305), cette clé et manifestNonce de header.json.
   Vous obtenez le JSON { "files": [{ "entryName", "filePath", "nonce" }] }.
3. Ouvrez chaque entrée entryName avec la même clé et son nonce. Enregistrez-la sous filePath.


ÉGARD ENCRYPTED EXPORT, FORMAT 1

This file holds a profile, dossiers and their attestations. It opens only with the passphrase chosen
at export, which nobody can recover. Keep the ZIP file as it is.

On a phone: in Égard, open Profile, then "Import an export".
On a computer, from Égard's source code:
  npm run decrypt-export -- <file> <outputDirectory>

With any scrypt and NaCl library (binary values are in base64):
1. Key = 32 bytes of scrypt over the passphrase (NFKC, UTF-8), with salt, N, r and p from header.json.
2. Open manifest.bin with secretbox (XSalsa20-Poly1305), that key and manifestNonce from header.json.
   The result is the JSON { "files": [{ "entryName", "filePath", "nonce" }] }.
3. Open each entry entryName with the same key and its nonce. Save it as filePath.
`;
