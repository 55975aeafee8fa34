import { createContext } from 'react';

/** True inside the four tabs and on the pages of the desktop sidebar, where a screen has no back button. */
export const IsTabScreenContext = createContext(false);
