import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';

interface TextExport {
  /** The result of the last action on the current `text`. */
  status: 'idle' | 'copied' | 'failed';
  copy(): void;
  share(): void;
}

/** Sends `text` to the clipboard or to the share sheet. */
export function useTextExport(text: string): TextExport {
  const { clipboard, sharing } = useServices();
  const [result, setResult] = useState<{ text: string; status: TextExport['status'] }>({
    text,
    status: 'idle',
  });

  function reportResult(action: Promise<void>, successStatus: TextExport['status']): void {
    action.then(
      () => setResult({ text, status: successStatus }),
      () => setResult({ text, status: 'failed' }),
    );
  }

  return {
    status: result.text === text ? result.status : 'idle',
    copy: () => reportResult(clipboard.copyText(text), 'copied'),
    share: () => reportResult(sharing.shareText(text), 'idle'),
  };
}
