import { createRequiredContext } from './required-context';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null shows only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves to true when the user confirms. An open BottomSheet covers the dialog, so close it first. */
export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<(request: ConfirmationRequest) => Promise<boolean>>('ConfirmationContext');
