import type { Dog } from '../model/client.ts';

/** Any medical note is shown as an alert. */
export function hasMedicalNotes(dog: Pick<Dog, 'medicalNotes'>): boolean {
  return dog.medicalNotes !== '';
}
