// The values and rules of the transfer form.
import { MAX_INVENTORY_LB, noteSchema, timestampSchema } from '@cartload/domain/entities/common';
import type { Crop } from '@cartload/domain/entities/lists';
import type { Transfer } from '@cartload/domain/entities/transfer';
import { weightUnitSchema, type WeightUnit } from '@cartload/domain/units';
import { z } from 'zod';

import type { CropBalance } from '@/db/repositories/balances';
import { getTestWeightLbPerBu } from '@/db/repositories/catalog';
import { createWeightInputSchema, getWeightInputUnit } from '@/lib/weight-input';

import { getHoldings } from './balances';

/** `sale` has no target and `opening` has no source. */
const transferKindSchema = z.enum(['move', 'sale', 'opening']);
type TransferKind = z.infer<typeof transferKindSchema>;

export type SelectionKey = 'fromDestinationId' | 'toDestinationId' | 'cropId';

export interface TransferDraft extends Pick<Transfer, SelectionKey | 'at' | 'note'> {
  kind: TransferKind;
  unit: WeightUnit;
  /** The typed amount in unit, or null while the input shows exactAmountLb. */
  amountText: string | null;
  /** The stored amount or the source's whole balance, which is saved without unit rounding. */
  exactAmountLb: number | null;
}

/** Returns the crop of which the destination holds the most, or fallbackCropId when it holds nothing. */
function getMainCropId(
  balances: CropBalance[],
  destinationId: string | null,
  fallbackCropId: string | null,
): string | null {
  const [largest] = getHoldings(balances, destinationId);
  return largest ? largest.cropId : fallbackCropId;
}

export function createNewDraft(sourceId: string | null, balances: CropBalance[], unit: WeightUnit): TransferDraft {
  return {
    kind: 'move',
    fromDestinationId: sourceId,
    toDestinationId: null,
    cropId: getMainCropId(balances, sourceId, null),
    unit,
    amountText: null,
    exactAmountLb: null,
    at: new Date().toISOString(),
    note: '',
  };
}

export function createEditDraft(transfer: Transfer, preferredUnit: WeightUnit, crops: Crop[]): TransferDraft {
  const { fromDestinationId, toDestinationId, cropId, amountLb, at, note } = transfer;
  const kind = getTransferKind(transfer);
  const unit = getWeightInputUnit(preferredUnit, getTestWeightLbPerBu(crops, cropId));
  return {
    kind,
    fromDestinationId,
    toDestinationId,
    cropId,
    unit,
    amountText: null,
    exactAmountLb: amountLb,
    at,
    note,
  };
}

function getTransferKind({ fromDestinationId, toDestinationId }: Transfer): TransferKind {
  if (fromDestinationId === null) return 'opening';
  return toDestinationId === null ? 'sale' : 'move';
}

/** The destination that the transfer is about is the source, except in an opening balance, where it is the target. */
export function getKindChanges(draft: TransferDraft, kind: TransferKind): Partial<TransferDraft> {
  if (kind === draft.kind) return {};
  const subjectId = draft.fromDestinationId ?? draft.toDestinationId;
  return kind === 'opening'
    ? { kind, fromDestinationId: null, toDestinationId: subjectId }
    : { kind, fromDestinationId: subjectId, toDestinationId: null };
}

/** Choosing no source or no target changes the kind, and choosing a source selects the crop that it holds. */
export function getSelectionChanges(
  draft: TransferDraft,
  key: SelectionKey,
  id: string | null,
  balances: CropBalance[],
): Partial<TransferDraft> {
  if (key === 'cropId') return { cropId: id };

  const kindWithoutId = key === 'fromDestinationId' ? 'opening' : 'sale';
  if (id === null) return { [key]: null, kind: kindWithoutId };

  const kind = draft.kind === kindWithoutId ? 'move' : draft.kind;
  const isNewSource = key === 'fromDestinationId' && id !== draft.fromDestinationId;
  return { [key]: id, kind, cropId: isNewSource ? getMainCropId(balances, id, draft.cropId) : draft.cropId };
}

/** Returns the source's balance of the draft's crop as it would be without storedTransfer. */
export function getAvailableLb(draft: TransferDraft, balances: CropBalance[], storedTransfer: Transfer | null): number {
  const holding = getHoldings(balances, draft.fromDestinationId).find(({ cropId }) => cropId === draft.cropId);
  const balanceLb = holding?.weightLb ?? 0;
  if (storedTransfer?.cropId !== draft.cropId) return balanceLb;
  if (storedTransfer.fromDestinationId === draft.fromDestinationId) return balanceLb + storedTransfer.amountLb;
  if (storedTransfer.toDestinationId === draft.fromDestinationId) return balanceLb - storedTransfer.amountLb;
  return balanceLb;
}

/** A schema from amountText to pounds, for the unit and crop of draft. */
export function createAmountSchema(draft: TransferDraft, crops: Crop[], decimalSeparator: string) {
  return createWeightInputSchema({
    unit: draft.unit,
    testWeightLbPerBu: getTestWeightLbPerBu(crops, draft.cropId),
    storedWeightLb: draft.exactAmountLb,
    maxWeightLb: MAX_INVENTORY_LB,
    decimalSeparator,
  });
}

/** A schema from draft to the values of a transfer. */
export function createDraftSchema(draft: TransferDraft, crops: Crop[], decimalSeparator: string) {
  const nullableIdSchema = z.string().nullable();
  const draftSchema = z.object({
    kind: transferKindSchema,
    unit: weightUnitSchema,
    exactAmountLb: z.number().nullable(),
    fromDestinationId: nullableIdSchema.refine(
      (id) => id !== null || draft.kind === 'opening',
      'Choose where the grain comes from.',
    ),
    toDestinationId: nullableIdSchema
      .refine((id) => id !== null || draft.kind === 'sale', 'Choose where the grain goes.')
      .refine((id) => id === null || id !== draft.fromDestinationId, 'Choose a different destination than the source.'),
    cropId: nullableIdSchema,
    amountText: createAmountSchema(draft, crops, decimalSeparator),
    at: timestampSchema,
    note: noteSchema,
  });
  return draftSchema.transform(({ kind, unit, exactAmountLb, amountText: amountLb, ...values }) => ({
    ...values,
    amountLb,
  }));
}
