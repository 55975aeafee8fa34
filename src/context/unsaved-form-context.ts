import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** Tells the desktop sidebar whether the screen in view has unsaved changes. */
export const SetHasUnsavedFormContext = createContext<(hasUnsavedForm: boolean) => void>(noop);
