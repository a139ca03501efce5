import { deviceListResponseSchema, type DeviceSummary } from '@dog-walker/domain/api/account.ts';
import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { CommandError } from '../CommandError.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { updateBusinessDetails } from '../walker/walkerCommands.ts';

// Each function needs a connection.

export async function fetchDevices({ apiClient }: AppRuntime): Promise<DeviceSummary[]> {
  const response = await apiClient.sendRequest({
    method: 'GET',
    path: '/devices',
    responseSchema: deviceListResponseSchema,
  });
  return response.devices;
}

export async function signOutOtherDevice({ apiClient }: AppRuntime, deviceId: string): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: `/devices/${deviceId}/sign-out`,
    responseSchema: emptyResponseSchema,
  });
}

/** Continues the invoice numbers of the device `deviceId` from `nextInvoiceNo`, which the walker has confirmed. */
export async function takeOverInvoiceNumbering(
  runtime: AppRuntime,
  deviceId: string,
  nextInvoiceNo: number,
): Promise<void> {
  const { apiClient, syncEngine, runCommand } = runtime;
  // The number is stored before the suffix is requested, so no invoice can combine the new suffix with a lower number.
  await runCommand(updateBusinessDetails, { nextInvoiceNo });
  // The takeover frees this device's own suffix, so the server must first have every invoice that uses it.
  if (!(await syncEngine.runSync())) {
    throw new CommandError('This phone has to back up first. Check your signal and try again.');
  }
  await apiClient.sendRequest({
    method: 'POST',
    path: `/devices/${deviceId}/take-over-numbering`,
    responseSchema: emptyResponseSchema,
  });
  await syncEngine.runSync();
}
