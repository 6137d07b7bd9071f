/** True for a host whose traffic never leaves the machine, the only one that may be reached without TLS. */
export function isLoopbackHost(host: string): boolean {
  return host === '127.0.0.1' || host === 'localhost';
}
