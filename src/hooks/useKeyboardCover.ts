import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { toastSpace } from '../services/toastSpace';

/**
 * How much of a tab's foot the keyboard covers: its height, less the tabs and whatever else is below the page. The page
 * is not asked where it is, because a tab can be laid out while it is detached from the window.
 */
export function useKeyboardCover(): number {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return useStore(toastSpace, ({ frame }) => Math.max(0, keyboardHeight - (frame ?? 0)));
}
