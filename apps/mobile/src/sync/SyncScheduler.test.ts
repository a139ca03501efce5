import { FakeNetwork } from '@dog-walker/fakes/FakeNetwork.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { SyncScheduler } from './SyncScheduler.ts';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startScheduler({ hasSucceeded }) {
  const controls = createStore(() => ({ isOnline: true }));
  const attemptSeconds = [];
  const scheduler = new SyncScheduler(async () => {
    attemptSeconds.push(Math.round(Date.now() / 1000));
    return hasSucceeded;
  }, new FakeNetwork(controls));
  scheduler.start();
  return { scheduler, controls, attemptSeconds };
}

test('retries a failure with backoff from 5 seconds up to 5 minutes', async () => {
  const { attemptSeconds } = startScheduler({ hasSucceeded: false });

  await vi.advanceTimersByTimeAsync(920_000);

  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('syncs every minute while it succeeds', async () => {
  const { attemptSeconds } = startScheduler({ hasSucceeded: true });

  await vi.advanceTimersByTimeAsync(125_000);

  expect(attemptSeconds).toEqual([0, 60, 120]);
});

test('syncs at once on reconnection', async () => {
  const { attemptSeconds, controls } = startScheduler({ hasSucceeded: true });
  controls.setState({ isOnline: false });
  await vi.advanceTimersByTimeAsync(2000);

  controls.setState({ isOnline: true });
  await vi.advanceTimersByTimeAsync(1);

  expect(attemptSeconds).toEqual([0, 2]);
});

test('does not sync once stopped', async () => {
  const { attemptSeconds, scheduler } = startScheduler({ hasSucceeded: true });

  scheduler.stop();
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(120_000);

  expect(attemptSeconds).toEqual([]);
});
