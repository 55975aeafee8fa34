import { Modal } from 'react-native';

import type { DialogLayerProps } from './dialog-layer';

/** In a browser, Modal traps the keyboard focus and closes on Escape. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
