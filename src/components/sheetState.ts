import { createContext } from 'react';
import { create } from 'zustand';

export const IsInSheetContext = createContext(false);

/** While it is above zero, the screens behind the sheets are hidden from screen readers. */
export const useOpenSheetCount = create(() => 0);
