import { createRequiredContext } from './required-context';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Shows a message above every screen for a few seconds. A new toast replaces the current one. */
export const [ToastContext, useToast] = createRequiredContext<(options: ToastOptions) => void>('ToastContext');
