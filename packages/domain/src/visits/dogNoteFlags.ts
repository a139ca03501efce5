import type { DogNoteFields } from './VisitDraft.ts';

export interface DogNoteFlag {
  field: Exclude<keyof DogNoteFields, 'text'>;
  label: string;
}

/** The flags that Live walk offers. */
export const toiletFlags: readonly DogNoteFlag[] = [
  { field: 'hasUrinated', label: 'Wee' },
  { field: 'hasDefecated', label: 'Poo' },
];

export const dogNoteFlags: readonly DogNoteFlag[] = [
  ...toiletFlags,
  { field: 'wasGivenWater', label: 'Water' },
  { field: 'wasFed', label: 'Fed' },
];

/** The labels of the flags that are true in `note`. */
export function listFlagLabels(note: DogNoteFields): string[] {
  return dogNoteFlags.filter(({ field }) => note[field]).map(({ label }) => label);
}
