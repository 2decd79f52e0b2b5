import { createContext } from 'react';

/** True inside a sheet, whose text inputs must be the sheet library's so that it moves above the keyboard. */
export const SheetContext = createContext(false);
