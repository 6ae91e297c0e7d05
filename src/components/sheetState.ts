import { create } from 'zustand';

/** While it is above zero, the screens behind the sheets are hidden from screen readers. */
export const useOpenSheetCount = create(() => 0);
