import type { Cart } from './entities/cart';

/**
 * Adds to winner the later takeover and the later calibration of loser. Without this, any edit of an outdated copy
 * would return the cart to its previous device or factor. Returns winner itself when it has both.
 */
export function mergeCarts(winner: Cart, loser: Cart): Cart {
  let cart = winner;
  if ((loser.takenOverAt ?? '') > (winner.takenOverAt ?? '')) {
    const { takenOverAt, recordingDeviceId, scaleDeviceId, scaleName } = loser;
    cart = { ...cart, takenOverAt, recordingDeviceId, scaleDeviceId, scaleName };
  }
  if ((loser.calibratedAt ?? '') > (winner.calibratedAt ?? '')) {
    const { calibratedAt, calibrationFactor } = loser;
    cart = { ...cart, calibratedAt, calibrationFactor, tareOffsetLb: rescaleTareLb(winner, calibrationFactor) };
  }
  return cart;
}

/** Returns the tareOffsetLb with which the tared cart still reads 0 at calibrationFactor. */
export function rescaleTareLb(cart: Cart, calibrationFactor: number): number {
  return cart.tareOffsetLb * (calibrationFactor / cart.calibrationFactor);
}
