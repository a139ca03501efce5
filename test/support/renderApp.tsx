import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { fakeViews } from '@dog-walker/fakes/fakeViews.tsx';
import { App } from '@dog-walker/mobile/app/App.tsx';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

configure({ asyncUtilTimeout: 20 * SECOND_MS });

let currentDevice;
let servers = [];

beforeEach(() => {
  // SQLite, HTTP and timers are real here and update React at any time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
});

afterEach(async () => {
  await cleanup();
  await currentDevice?.syncEngine.disable();
  await Promise.all(servers.map((server) => server.close()));
  servers = [];
  expect(console.error).not.toHaveBeenCalled();
});

/** Starts a server that is closed after the test. */
export async function startServer() {
  const server = await globalThis.nodeGlobals.startTestServer();
  servers.push(server);
  return server;
}

/** Mounts the whole app on `device`, in place of any that is mounted. */
export async function renderApp(device) {
  await cleanup();
  currentDevice = device;
  await render(<App runtime={device} services={{ ...device.services, ...fakeViews }} />);
}

/** Lets the commands and queries that an event started finish and render. */
function settleApp() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 5)));
}

/** A second passes first, so that two steps of a test never count as a double tap. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  currentDevice.clock.advanceTime(SECOND_MS);
  await fireEvent.press(control);
  await settleApp();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  currentDevice.clock.advanceTime(SECOND_MS);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

/** Reports `status` to the listeners that the app has added to React Native's AppState mock. */
export function changeAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  return act(() => activeCalls.forEach(([, listener]) => listener(status)));
}
