import { createContext, useContext, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_CLEARANCE = 200;
/** What the header, the field, the footer and the keyboard take together. */
const OCCUPIED_HEIGHT = 620;

export const KeyboardClearanceContext = createContext<((height: number) => void) | null>(null);

/** While `isEnabled`, the screen scrolls far enough to show what lies under the focused field. */
export function useKeyboardClearance(isEnabled: boolean): void {
  const setClearance = useContext(KeyboardClearanceContext);
  const { height } = useWindowDimensions();
  useEffect(() => {
    if (!isEnabled || !setClearance) return;
    setClearance(Math.min(MAX_CLEARANCE, Math.max(0, height - OCCUPIED_HEIGHT)));
    return () => setClearance(0);
  }, [isEnabled, height, setClearance]);
}
