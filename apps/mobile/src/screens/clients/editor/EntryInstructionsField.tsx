import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../../components/form/TextField.tsx';

// Correction and spell checking are off, so that the keyboard does not learn the codes.
export function EntryInstructionsField(fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  return (
    <TextField
      label="Entry instructions"
      kind="paragraph"
      placeholder="Key safe, alarm code, which door"
      hint="Stored encrypted, and shown only after you unlock your phone."
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
    />
  );
}
