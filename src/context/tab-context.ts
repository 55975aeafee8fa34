import { createContext } from 'react';

/** True inside the four tabs, where a screen has no back button. */
export const IsTabScreenContext = createContext(false);
