import { type Backend, BackendError } from '../firebase/backendTypes';
import type { Repository } from '../storage/repository';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Sends the account's requests with a timeout, and records in the state whether the server responds. */
export interface RequestSender {
  send<Result>(request: (backend: Backend, authUid: string) => Promise<Result>): Promise<Result>;
  /** Rejects the requests in flight and every later one. */
  stop(): void;
}

export function createRequestSender(backend: Backend, repository: Repository): RequestSender {
  const abortCallbacks = new Set<() => void>();
  let isStopped = false;

  function addTimeout<Result>(response: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      function releaseRequest(): void {
        clearTimeout(timer);
        abortCallbacks.delete(abortRequest);
      }
      function abortRequest(): void {
        releaseRequest();
        reject(new BackendError('unreachable'));
      }
      abortCallbacks.add(abortRequest);
      void response.then(resolve, reject).then(releaseRequest);
    });
  }

  return {
    async send(request) {
      if (isStopped) throw new BackendError('unreachable');
      try {
        const result = await addTimeout(request(backend, repository.getState().authUid));
        repository.setState({ isOffline: false, isSessionExpired: false });
        return result;
      } catch (error) {
        const failure = error instanceof BackendError ? error.failure : 'unreachable';
        repository.setState({
          isOffline: failure === 'unreachable',
          isSessionExpired: failure === 'unauthenticated',
        });
        throw error;
      }
    },
    stop() {
      isStopped = true;
      for (const abortRequest of [...abortCallbacks]) abortRequest();
    },
  };
}
