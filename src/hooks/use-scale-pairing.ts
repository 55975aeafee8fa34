import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/context/runtime-context';
import { getDefaultPairingAnswers, type PairingAnswers } from '@/scale/pairing-answers';
import { getReadingUnit } from '@/scale/scale-diagnostics';
import type { ScalePairing } from '@/scale/scale-events';

import { useCatalog } from './use-catalog';
import { useScaleCarts } from './use-scale-carts';
import { useScaleProbe } from './use-scale-probe';

export type PairingTarget = Pick<ScalePairing, 'scaleDeviceId' | 'scaleName'>;

/** The state of pairing with target. The paired scale is not probed again, so that its connection stays open. */
export function useScalePairing(target: PairingTarget, onPaired: (pairing: ScalePairing) => void) {
  const { scale, deviceId } = useRuntime();
  const { carts } = useCatalog();
  const { availableCarts } = useScaleCarts();
  const [existingPairing] = useState(() => {
    const { pairing } = scale.state.getState();
    return pairing?.scaleDeviceId === target.scaleDeviceId ? pairing : null;
  });
  const [answers, setAnswers] = useState<PairingAnswers>(() => ({
    ...getDefaultPairingAnswers(carts, deviceId, target.scaleName),
    ...existingPairing,
  }));
  const probe = useScaleProbe(existingPairing ? null : target.scaleDeviceId);
  const mutation = useMutation({
    mutationFn: (pairing: ScalePairing) => scale.pair(pairing, answers.cartId),
    onSuccess: (_result, pairing) => onPaired(pairing),
  });

  const frame = probe.result?.status === 'readable' ? probe.result : null;
  // The frame's unit is stored, so that weights stay correct if the indicator later stops sending it.
  const indicatorUnit = frame?.format.hasUnit ? getReadingUnit(frame.reading) : answers.indicatorUnit;
  const { role, cartId } = answers;
  const hasCartAnswer = role === 'watch' || cartId === null || availableCarts.some(({ id }) => id === cartId);
  const pairing = role && indicatorUnit && hasCartAnswer ? { ...target, role, indicatorUnit } : null;

  return {
    ...probe,
    isProbing: !existingPairing && !probe.result,
    isUnitRequired: frame?.format.hasUnit === false,
    answers,
    updateAnswers: (changes: PairingAnswers) => setAnswers({ ...answers, ...changes }),
    isComplete: pairing !== null,
    isSaving: mutation.isPending,
    hasSaveFailed: mutation.isError,
    savePairing: () => pairing && mutation.mutate(pairing),
  };
}
