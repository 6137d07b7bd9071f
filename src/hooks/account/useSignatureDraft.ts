import { useState } from 'react';

import { isSignatureDrawn } from '../../utils/signature/strokes';

export interface SignatureDraft {
  strokes: string[];
  /** True from a refused `submit` until the next change. */
  isRefused: boolean;
  setStrokes(strokes: string[]): void;
  /** Returns null when the drawing is not a signature. */
  submit(): string[] | null;
}

export function useSignatureDraft(): SignatureDraft {
  const [{ strokes, isRefused }, setDraft] = useState<Pick<SignatureDraft, 'strokes' | 'isRefused'>>({
    strokes: [],
    isRefused: false,
  });
  return {
    strokes,
    isRefused,
    setStrokes: (nextStrokes) => setDraft({ strokes: nextStrokes, isRefused: false }),
    submit() {
      const isDrawn = isSignatureDrawn(strokes);
      setDraft({ strokes, isRefused: !isDrawn });
      return isDrawn ? strokes : null;
    },
  };
}
