import './self-global';

import { createFieldCandidates, type FieldCandidate } from '@/lib/boundaries/field-candidates';
import { getOutlineName, guessNameProperty } from '@/lib/boundaries/outline-names';
import { readOutlines } from '@/lib/boundaries/read-outlines';
import type { PickedFile } from '@/services/files';

/** Returns the fields that the import preview first shows for file. */
export async function readFieldCandidates(file: PickedFile): Promise<FieldCandidate[]> {
  const outlines = await readOutlines(file);
  const nameProperty = guessNameProperty(outlines);
  return createFieldCandidates(outlines, (outline) => getOutlineName(outline, nameProperty));
}
