import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { deleteClient } from '@dog-walker/mobile/data/clients/deleteClient.ts';
import { archiveDog } from '@dog-walker/mobile/data/dogs/archiveDog.ts';
import { createDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { acceptRequest, declineRequest } from '@dog-walker/mobile/data/requests/requestCommands.ts';
import { addClient } from '../../support/records.ts';
import { pickRow } from '../pickRecords.ts';

const isPending = ({ requestState }) => requestState === 'pending';

async function addHousehold({ trace }, device) {
  await addClient(device, { name: `Client ${trace.length}`, dogNames: ['Alfie', 'Bella'] });
}

async function editClient(simulation, device) {
  const { id } = await pickRow(simulation, device, 'client');
  const { random } = simulation;
  const changes = random.pickItem([
    { addressText: `${device.name} Street` },
    { walkRatePence: random.getInteger(2000) },
  ]);
  await device.runCommand(updateClient, id, changes);
}

async function removeClient(simulation, device) {
  await device.runCommand(deleteClient, (await pickRow(simulation, device, 'client')).id);
}

async function addDog(simulation, device) {
  const { id } = await pickRow(simulation, device, 'client');
  await device.runCommand(createDog, id, { name: `Dog ${simulation.trace.length}` });
}

async function archiveClientDog(simulation, device) {
  const client = await pickRow(simulation, device, 'client');
  const dog = await pickRow(simulation, device, 'dog', ({ clientId }) => clientId === client.id);
  await device.runCommand(archiveDog, dog.id);
}

async function acceptPendingRequest(simulation, device) {
  const { id } = await pickRow(simulation, device, 'booking', isPending);
  const existingClient = simulation.random.getBoolean(30) ? await pickRow(simulation, device, 'client') : null;
  await device.runCommand(acceptRequest, id, existingClient?.id ?? null);
}

async function declinePendingRequest(simulation, device) {
  await device.runCommand(declineRequest, (await pickRow(simulation, device, 'booking', isPending)).id);
}

export const clientActions = [
  [2, addHousehold],
  [3, editClient],
  [1, removeClient],
  [1, addDog],
  [1, archiveClientDog],
  [8, acceptPendingRequest],
  [2, declinePendingRequest],
];
