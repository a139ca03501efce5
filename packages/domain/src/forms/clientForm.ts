import { z } from 'zod';
import type { Client, EmergencyContact } from '../model/client.ts';
import { emailSchema, idSchema, nameSchema, shortTextSchema, textSchema } from '../model/fieldSchemas.ts';
import { formatPoundsInput } from '../money.ts';
import { formatPhoneNumber } from '../phoneNumber.ts';
import { allowEmptyInput, phoneInputSchema, poundsInputSchema } from './inputSchemas.ts';

const firstDogSchema = z
  .object({ name: shortTextSchema, breed: shortTextSchema })
  .refine((dog) => dog.name !== '' || dog.breed === '', { path: ['name'], message: 'Enter the dog’s name' });

/** `dogs`, `entryInstructions` and the opening balance are shown for a new client only. */
export const clientFormSchema = z.object({
  name: shortTextSchema.min(1, 'Enter the owner’s name'),
  phone: allowEmptyInput(phoneInputSchema),
  email: allowEmptyInput(emailSchema),
  addressText: textSchema,
  vetName: allowEmptyInput(shortTextSchema),
  vetPhone: allowEmptyInput(phoneInputSchema),
  walkRatePence: allowEmptyInput(poundsInputSchema),
  sitRatePence: allowEmptyInput(poundsInputSchema),
  emergencyContacts: z.array(
    z.object({ id: idSchema, name: nameSchema, phone: phoneInputSchema, relation: shortTextSchema }),
  ),
  dogs: z.array(firstDogSchema).transform((dogs) => dogs.filter((dog) => dog.name !== '')),
  entryInstructions: textSchema,
  openingBalancePence: allowEmptyInput(poundsInputSchema),
  isOpeningBalanceCredit: z.boolean(),
});

export const entryInstructionsFormSchema = clientFormSchema.pick({ entryInstructions: true });

export type ClientFormValues = z.input<typeof clientFormSchema>;

export const emptyClientFormValues: ClientFormValues = {
  name: '',
  phone: '',
  email: '',
  addressText: '',
  vetName: '',
  vetPhone: '',
  walkRatePence: '',
  sitRatePence: '',
  emergencyContacts: [],
  dogs: [{ name: '', breed: '' }],
  entryInstructions: '',
  openingBalancePence: '',
  isOpeningBalanceCredit: false,
};

export function getClientFormValues(client: Client, emergencyContacts: readonly EmergencyContact[]): ClientFormValues {
  return {
    ...emptyClientFormValues,
    name: client.name,
    phone: formatPhoneNumber(client.phone ?? ''),
    email: client.email ?? '',
    addressText: client.addressText,
    vetName: client.vetName ?? '',
    vetPhone: formatPhoneNumber(client.vetPhone ?? ''),
    walkRatePence: formatPoundsInput(client.walkRatePence),
    sitRatePence: formatPoundsInput(client.sitRatePence),
    emergencyContacts: emergencyContacts.map(({ id, name, phone, relation }) => ({
      id,
      name,
      phone: formatPhoneNumber(phone ?? ''),
      relation,
    })),
  };
}
