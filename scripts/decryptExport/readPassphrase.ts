import { createInterface } from 'node:readline';

/** Reads the first line of standard input, without echo on a terminal. An argument would show in `ps`. */
export async function readPassphrase(): Promise<string> {
  const { isTTY } = process.stdin;
  // With `terminal` and no `output`, readline switches the echo off and prints nothing itself.
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) process.stderr.write('Passphrase: ');
  try {
    // Windows editors and PowerShell start a UTF-8 file with a byte order mark.
    for await (const line of lines) return line.replace(/^\ufeff/, '');
    throw new Error('No passphrase: expected one line on standard input');
  } finally {
    lines.close();
    if (isTTY) process.stderr.write('\n');
  }
}
