import { createClient, type NewClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { createDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { demoClients } from './demoBusiness.ts';

/** In the order of the drawn avatars, so that each dog resembles its breed. */
const DOG_NAMES_BY_AVATAR = [
  'Biscuit',
  'Pepper',
  'Mabel',
  'Otis',
  'Luna',
  'Rolo',
  'Ziggy',
  'Alfie',
  'Nell',
  '',
  'Fig',
  'Moss',
];

/** The last digits of an id select the avatar. */
function getDogId(dogName: string): string {
  return `00000000-0000-4000-8000-${DOG_NAMES_BY_AVATAR.indexOf(dogName).toString(16).padStart(12, '0')}`;
}

export async function seedClients(runtime: AppRuntime): Promise<void> {
  const sister = { id: runtime.createId(), name: 'Jo Clarke', phone: '+447700900201', relation: 'sister' };
  for (const { dogs = [], ...client } of Object.values<NewClient>(demoClients)) {
    const { clientId } = await runtime.runCommand(createClient, {
      ...client,
      entryInstructions: encryptEntryInstructions(runtime, client.entryInstructions ?? ''),
      emergencyContacts: client.name === demoClients.hannah.name ? [sister] : [],
    });
    for (const dog of dogs) {
      await runtime.runCommand((context) =>
        createDog({ ...context, createId: () => getDogId(dog.name) }, clientId, dog),
      );
    }
  }
}
