import { deletionRequestSchema } from '@dog-walker/domain/api/account.ts';
import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { eq } from 'drizzle-orm';
import { accounts } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { createEmailVerifier } from '../auth/createEmailVerifier.ts';
import { deleteAccount } from './deleteAccount.ts';

const response = { 200: emptyResponseSchema, default: errorResponseSchema };

const routeSchemas = {
  requestCode: { summary: 'Email the code that confirms the deletion of the account', response },
  delete: { summary: 'Delete the account with every row and photo', body: deletionRequestSchema, response },
};

async function getAccountEmail({ database }: ServerDependencies, walkerId: string): Promise<string> {
  const [account] = await database.select({ email: accounts.email }).from(accounts).where(eq(accounts.id, walkerId));
  if (!account) throw new HttpError('not_found', `Walker ${walkerId} does not exist`);
  return account.email;
}

export function registerDeletionRoutes(server: Server, dependencies: ServerDependencies): void {
  const verifier = createEmailVerifier(dependencies, 'accountDeletion');

  server.post('/account/deletion-code', { schema: routeSchemas.requestCode }, async (request) => {
    await verifier.sendCode(request, await getAccountEmail(dependencies, request.device.walkerId));
    return {};
  });

  server.post('/account/delete', { schema: routeSchemas.delete }, async (request) => {
    const email = await getAccountEmail(dependencies, request.device.walkerId);
    await verifier.verifyCode(request, email, request.body.code);
    await deleteAccount(dependencies, email);
    return {};
  });
}
