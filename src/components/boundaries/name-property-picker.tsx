import { useState } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { SelectorTile } from '@/components/ui/selector-tile';
import type { Outline } from '@/lib/boundaries/boundary-file';
import { listNameProperties } from '@/lib/boundaries/outline-names';

interface NamePropertyPickerProps {
  outlines: Outline[];
  nameProperty: string;
  onChange(nameProperty: string): void;
}

const MAX_CAPTION_LENGTH = 100;

function formatExamples(examples: string[]): string {
  const text = examples.join(', ');
  return text.length > MAX_CAPTION_LENGTH ? `${text.slice(0, MAX_CAPTION_LENGTH)}…` : text;
}

export function NamePropertyPicker({ outlines, nameProperty, onChange }: NamePropertyPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectorTile
        label="Name fields by"
        value={nameProperty}
        icon="tag-text"
        tone="info"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Name fields by"
          options={listNameProperties(outlines).map(({ property, examples }) => ({
            value: property,
            label: property,
            caption: formatExamples(examples),
          }))}
          selectedValue={nameProperty}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
