import { clamp } from 'es-toolkit';

import { STEP_MS, STEP_SECONDS, type CartState } from './cart-physics';

/** `vibrating` is parked with the auger running. `creeping` is the walking pace beside a truck. */
export type CartMotion = 'parked' | 'vibrating' | 'creeping' | 'driving';

interface GrainTransfer {
  motion: CartMotion;
  weightLb: number;
  flowLbPerSecond: number;
}

export interface UnloadPhase extends GrainTransfer {
  /** A weightLb above the cart's load empties the cart. */
  type: 'unload';
  /** Closes the gate halfway, while the cart creeps to the truck's second hopper. */
  pauseMs?: number;
  /** Drops the Bluetooth link delayMs after the start of the unload. */
  outage?: { delayMs: number; durationMs: number };
}

export type CartPhase =
  { type: 'hold'; motion: CartMotion; durationMs: number } | ({ type: 'fill' } & GrainTransfer) | UnloadPhase;

const SPEEDS: Record<CartMotion, number> = { parked: 0, vibrating: 0, creeping: 0.3, driving: 1 };
const GATE_OPENING_SECONDS = 4;
/** Time constants of the flow's decay: a closing gate is quick, and the last grain of a cart slides out slowly. */
const GATE_CLOSING_SECONDS = 1;
const EMPTYING_SECONDS = 4;
const MIN_FLOW_LB_PER_SECOND = 50;

function createState(grainLb: number, motion: CartMotion): CartState {
  return { grainLb, speed: SPEEDS[motion], isAugerRunning: motion === 'vibrating' };
}

function* repeatState(state: CartState, durationMs: number): Generator<CartState> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) yield state;
}

function* dischargeGrain(startLb: number, endLb: number, phase: UnloadPhase): Generator<CartState> {
  const decaySeconds = endLb === 0 ? EMPTYING_SECONDS : GATE_CLOSING_SECONDS;
  let grainLb = startLb;
  for (let elapsedSeconds = 0; grainLb > endLb; elapsedSeconds += STEP_SECONDS) {
    const gateFlow = phase.flowLbPerSecond * clamp(elapsedSeconds / GATE_OPENING_SECONDS, 0, 1);
    const decayFlow = Math.max(MIN_FLOW_LB_PER_SECOND, (grainLb - endLb) / decaySeconds);
    grainLb = Math.max(endLb, grainLb - Math.min(gateFlow, decayFlow) * STEP_SECONDS);
    yield { ...createState(grainLb, phase.motion), isAugerRunning: true };
  }
}

/** Yields the cart's state at every step of phase, starting with startLb of grain. */
export function* generateCartStates(phase: CartPhase, startLb: number): Generator<CartState> {
  if (phase.type === 'hold') {
    yield* repeatState(createState(startLb, phase.motion), phase.durationMs);
  } else if (phase.type === 'fill') {
    for (let addedLb = 0; addedLb < phase.weightLb;) {
      addedLb = Math.min(phase.weightLb, addedLb + phase.flowLbPerSecond * STEP_SECONDS);
      yield createState(startLb + addedLb, phase.motion);
    }
  } else {
    const endLb = Math.max(0, startLb - phase.weightLb);
    const pauseLb = phase.pauseMs ? (startLb + endLb) / 2 : endLb;
    yield* dischargeGrain(startLb, pauseLb, phase);
    yield* repeatState(createState(pauseLb, 'creeping'), phase.pauseMs ?? 0);
    yield* dischargeGrain(pauseLb, endLb, phase);
  }
}
