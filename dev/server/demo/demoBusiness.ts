import type { BusinessSetup } from '@dog-walker/domain/forms/businessForm.ts';
import type { NewClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';

export const DEMO_EMAIL = 'demo@example.com';

export const demoBusiness: BusinessSetup = {
  businessName: 'Muddy Paws Bristol',
  name: 'Sam Reed',
  phone: '+447700900123',
  addressText: '3 Orchard Lane\nBristol BS6 5AB',
  defaultWalkRatePence: 1500,
  defaultSitRatePerNightPence: 3500,
  halfHourRatePence: 1200,
  bankText: 'S Reed\n00-00-00 · 00000000',
  termsDays: 14,
  invoicePrefix: 'INV-',
  nextInvoiceNo: 27,
};

const ashgroveVets = { vetName: 'Ashgrove Vets', vetPhone: '+441174960123' };

/** `entryInstructions` is plaintext here. The phone numbers are from Ofcom's ranges for fiction. */
export const demoClients = {
  hannah: {
    ...ashgroveVets,
    name: 'Hannah Clarke',
    email: 'hannah@example.com',
    phone: '+447700900101',
    addressText: '14 Alder Road\nBristol BS7 8QT',
    entryInstructions: 'Key safe by the side gate: 4827',
    dogs: [
      { name: 'Biscuit', breed: 'Labrador', ageYears: 4, temperament: 'Friendly, pulls', diet: 'Treats are fine' },
      { name: 'Pepper', breed: 'Collie', ageYears: 7, medicalNotes: 'Chicken allergy', diet: 'No treats' },
    ],
  },
  tom: {
    name: 'Tom Okafor',
    phone: '+447700900103',
    addressText: '5 Quarry Steps\nBristol BS8 2UD',
    entryInstructions: 'Blue key. Alarm 1966, panel behind the coats.',
    dogs: [{ name: 'Otis', breed: 'Beagle', ageYears: 3, temperament: 'Follows his nose' }],
  },
  priya: {
    ...ashgroveVets,
    name: 'Priya Shah',
    email: 'priya@example.com',
    phone: '+447700900104',
    addressText: '31 Elm Grove\nBristol BS6 6AJ',
    entryInstructions: 'Lockbox on the railings: 7310',
    dogs: [{ name: 'Mabel', breed: 'Cocker spaniel', ageYears: 5, temperament: 'Loves water' }],
  },
  sian: {
    name: 'Siân Evans',
    email: 'sian@example.com',
    phone: '+447700900102',
    addressText: '2 Mill Court\nBristol BS7 9BU',
    dogs: [{ name: 'Rolo', breed: 'Corgi', ageYears: 11, temperament: 'Takes his time' }],
  },
  marta: {
    name: 'Marta Nowak',
    email: 'marta@example.com',
    addressText: '8 Canal Street\nBristol BS7 9JD',
    entryInstructions: 'Flat 3. Street door 2580, key with the red tag.',
    dogs: [{ name: 'Luna', breed: 'Husky', ageYears: 2, temperament: 'Always on the lead' }],
  },
  ada: {
    name: 'Ada Byrne',
    email: 'ada@example.com',
    phone: '+447700900106',
    addressText: '22 Chapel Row\nBristol BS6 5RT',
    entryInstructions: 'Back door, key safe 9054',
    dogs: [{ name: 'Fig', breed: 'Red setter', ageYears: 0.4, diet: 'Lunch is in the blue tub' }],
  },
  george: {
    name: 'George Whitfield',
    email: 'george@example.com',
    phone: '+447700900107',
    addressText: '47 Cranbrook Road\nBristol BS6 7BP',
    entryInstructions: 'Green key, no alarm',
    walkRatePence: 1300,
    dogs: [
      { name: 'Alfie', breed: 'Golden retriever', ageYears: 6 },
      { name: 'Nell', breed: 'Westie', ageYears: 8, temperament: 'Barks at bikes' },
    ],
  },
  imogen: {
    name: 'Imogen Hart',
    email: 'imogen@example.com',
    phone: '+447700900108',
    addressText: '6 Logan Road\nBristol BS7 8DT',
    dogs: [{ name: 'Moss', breed: 'Lurcher', ageYears: 5, temperament: 'Chases squirrels' }],
  },
  dev: {
    name: 'Dev Patel',
    email: 'dev@example.com',
    phone: '+447700900109',
    addressText: '19 Kings Drive\nBristol BS7 8JW',
    dogs: [{ name: 'Ziggy', breed: 'Dachshund', ageYears: 4, medicalNotes: 'Bad back, no stairs' }],
  },
} satisfies Record<string, NewClient>;

export type DemoClientKey = keyof typeof demoClients;
