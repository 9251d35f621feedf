import { createContext } from 'react';

/** True beneath a cover. A hardware keyboard could otherwise operate the hidden controls. */
export const InputBlockedContext = createContext(false);
