/**
 * Fetches JSON from an emulator. While the Functions emulator is busy starting workers, it can write
 * a request to a keep-alive socket that a worker has closed, and then replies with its own EPIPE
 * error. No function has seen such a request, so it alone is sent again.
 */
export async function fetchJson(url: string, options: RequestInit) {
  while (true) {
    const body = await (await fetch(url, options)).json();
    if (body.code !== 'EPIPE') return body;
  }
}
