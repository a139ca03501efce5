import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Notice } from '../Notice.tsx';

export function MedicalAlerts({ dogs, maxLineCount }: { dogs: readonly Dog[]; maxLineCount?: number }): ReactNode {
  return dogs
    .filter(hasMedicalNotes)
    .map((dog) => (
      <Notice
        key={dog.id}
        tone="error"
        icon={Pill}
        message={`${dog.name}: ${dog.medicalNotes}`}
        maxLineCount={maxLineCount}
      />
    ));
}
