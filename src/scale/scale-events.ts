export interface WeightSample {
  /** Arrival time. The samples of one notification burst may share it. */
  timeMs: number;
  /** The indicator's weight in pounds, before calibration and tare. */
  rawLb: number;
  /** A digit of the weight was replaced by a status mark, so the sample never counts as stable. */
  isApproximate: boolean;
  /** Weights of a different basis are not comparable. */
  basis: `${'lb' | 'kg'}-${'gross' | 'net'}`;
}

/** Why a well-formed frame carries no weight. */
export type IndicatorFault = 'overload' | 'notZeroed' | 'menuOpen' | 'calibrating' | 'displayHeld' | 'invalid';

/** The content of one decoded frame. moisturePct is as the sensor sent it, without a range check. */
export type ScaleReading =
  | ({ type: 'weight' } & WeightSample)
  | { type: 'moisture'; timeMs: number; moisturePct: number }
  | { type: 'fault'; timeMs: number; fault: IndicatorFault };

/** Readings occur only between a `connected` event and its single `disconnected` event. */
export type ScaleEvent =
  | ScaleReading
  | { type: 'connected'; timeMs: number }
  | { type: 'disconnected'; timeMs: number; isUserRequested: boolean };

export interface ScalePairing {
  scaleDeviceId: string;
  scaleName: string;
  /** A `watch` device shows the live weight and never records. */
  role: 'record' | 'watch';
  /** The unit of frames that carry none. */
  indicatorUnit: 'lb' | 'kg';
}

/** Why the paired scale delivers no readings. `takenOver`: another device now records for the cart. */
export type ScaleProblem = 'unreachable' | 'unsupportedDevice' | 'noData' | 'unreadableData' | 'takenOver';

export interface ScaleConnectionState {
  pairing: ScalePairing | null;
  /**
   * `idle` makes no attempts. `connecting` lasts through every automatic retry. `connected` starts with the first
   * weight or fault frame.
   */
  status: 'idle' | 'connecting' | 'connected';
  /** The cause of the latest failure. Null while connected, and after the user connects or disconnects. */
  problem: ScaleProblem | null;
}
