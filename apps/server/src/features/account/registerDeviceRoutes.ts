import { deviceListResponseSchema } from '@dog-walker/domain/api/account.ts';
import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { idSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { z } from 'zod';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { listDevices, signOutOtherDevice, takeOverInvoiceNumberSuffix } from './deviceManagement.ts';

const params = z.object({ deviceId: idSchema });
const response = { 200: emptyResponseSchema, default: errorResponseSchema };

const routeSchemas = {
  list: {
    summary: 'List the devices of the account, most recently active first',
    response: { ...response, 200: deviceListResponseSchema },
  },
  signOut: {
    summary: 'Revoke the tokens of another device. Its invoiceNumberSuffix stays reserved.',
    params,
    response,
  },
  takeOver: {
    summary: 'Remove another device and give its invoiceNumberSuffix to the caller',
    description: 'The caller must first raise nextInvoiceNo above every number of that device, and push its queue.',
    params,
    response,
  },
};

export function registerDeviceRoutes(server: Server, dependencies: ServerDependencies): void {
  server.get('/devices', { schema: routeSchemas.list }, async (request) => ({
    devices: await listDevices(dependencies, request.device),
  }));

  server.post('/devices/:deviceId/sign-out', { schema: routeSchemas.signOut }, async (request) => {
    await signOutOtherDevice(dependencies, request.device, request.params.deviceId);
    return {};
  });

  server.post('/devices/:deviceId/take-over-numbering', { schema: routeSchemas.takeOver }, async (request) => {
    await takeOverInvoiceNumberSuffix(dependencies, request.device, request.params.deviceId);
    return {};
  });
}
