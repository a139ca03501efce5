import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { createClients } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createOfflineDevice } from '../support/devices.ts';
import { openTab, pressControl, renderApp } from '../support/renderApp.tsx';
import { addBookedClient } from '../support/walks.ts';

test('the list of 500 clients mounts fewer than 50 rows', async () => {
  const device = await createOfflineDevice();
  device.sqlite.exec('update walkers set "isSubscribed" = true');
  await device.runCommand(
    createClients,
    range(500).map((index) => ({ name: `Owner ${index}` })),
  );
  await renderApp(device);

  await openTab('Clients');

  expect((await screen.findAllByText(/^Owner \d+$/)).length).toBeLessThan(50);
});

test('a second of a walk re-renders only its timers', async () => {
  const device = await createOfflineDevice();
  await addBookedClient(device);
  await renderApp(device);
  await pressControl('Start walk');
  await screen.findByText('Finding your position…');
  device.clock.advanceTime(SECOND_MS);
  await screen.findByText(/0:01$/);
  const initialProps = new Map(screen.root.queryAll(() => true).map((element) => [element, element.props]));

  device.clock.advanceTime(SECOND_MS);
  await screen.findByText(/0:02$/);

  const renderedElements = screen.root.queryAll((element) => element.props !== initialProps.get(element));
  expect(new Set(renderedElements.map((element) => element.props.role))).toEqual(new Set(['timer']));
});
