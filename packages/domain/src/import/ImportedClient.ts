import type { Client, Dog, EmergencyContact } from '../model/client.ts';

export interface RowProblem {
  rowNumber: number;
  /** The cause, in a walker's words. */
  message: string;
}

export type ImportedDog = Pick<
  Dog,
  'name' | 'breed' | 'birthDate' | 'ageYears' | 'temperament' | 'diet' | 'medicalNotes'
> & {
  /** The file's own id for the dog. */
  reference: string | null;
};

type ClientFields = Pick<
  Client,
  'name' | 'email' | 'phone' | 'addressText' | 'vetName' | 'vetPhone' | 'walkRatePence' | 'sitRatePence'
>;

export interface ImportedClient extends ClientFields {
  /** The first of the client's rows. */
  rowNumber: number;
  /** The file's own id for the client. */
  reference: string | null;
  /** Not encrypted yet. */
  entryInstructions: string;
  /** Negative when the client is in credit. */
  openingBalancePence: number | null;
  /** The file marks them as a former client. */
  isInactive: boolean;
  dogs: ImportedDog[];
  emergencyContacts: Pick<EmergencyContact, 'name' | 'phone' | 'relation'>[];
  /** Values that were left out or could be read in two ways. The client can be imported regardless. */
  problems: RowProblem[];
}
