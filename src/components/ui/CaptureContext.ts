import { createContext } from 'react';

/** True inside the view that becomes a record's image, whose layout ignores the phone's size and font setting. */
export const CaptureContext = createContext(false);
