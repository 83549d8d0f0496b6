import { createContext } from 'react';

/** What the Enter key does in the single-line text fields of a form. */
export const EnterKeyContext = createContext<(() => void) | undefined>(undefined);
