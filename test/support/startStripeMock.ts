import { fastify } from 'fastify';

const PAGE_SIZE = 2;

function buildListPage(objects, { starting_after: startingAfter }) {
  const startIndex = objects.findIndex(({ id }) => id === startingAfter) + 1;
  const endIndex = startIndex + PAGE_SIZE;
  return { object: 'list', data: objects.slice(startIndex, endIndex), has_more: endIndex < objects.length };
}

/** The part of Stripe's REST API that the adapter uses, on loopback, with the shapes of Stripe's API reference. */
export async function startStripeMock() {
  const state = { requests: [], accounts: [], sessions: [], refunds: [], error: null };
  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  server.addHook('preHandler', async ({ routeOptions, headers, query, body }, reply) => {
    state.requests.push({ path: routeOptions.url, headers, query, body });
    if (state.error) return reply.status(400).send({ error: state.error });
  });

  server.post('/v1/accounts', ({ body }) => {
    const id = `acct_${state.accounts.length + 1}`;
    state.accounts.push({
      id,
      object: 'account',
      charges_enabled: false,
      metadata: { walkerId: body['metadata[walkerId]'] },
    });
    return state.accounts.at(-1);
  });
  server.get('/v1/accounts', ({ query }) => buildListPage(state.accounts, query));
  server.get('/v1/accounts/:id', ({ params }) => state.accounts.find(({ id }) => id === params.id));
  server.post('/v1/account_links', ({ body }) => ({
    object: 'account_link',
    url: `${server.listeningOrigin}/setup/${body.account}`,
  }));

  server.post('/v1/checkout/sessions', ({ body }) => {
    const id = `cs_test_${state.sessions.length + 1}`;
    state.sessions.push({
      id,
      object: 'checkout.session',
      url: `${server.listeningOrigin}/c/pay/${id}`,
      created: Math.floor(Date.now() / 1000),
      status: 'open',
      payment_status: 'unpaid',
      payment_intent: null,
      currency: body['line_items[0][price_data][currency]'],
      amount_total: Number(body['line_items[0][price_data][unit_amount]']),
      metadata: { invoiceId: body['metadata[invoiceId]'], clientId: body['metadata[clientId]'] },
    });
    return state.sessions.at(-1);
  });
  server.get('/v1/checkout/sessions', ({ query }) => {
    const filterNames = ['status', 'payment_intent'].filter((name) => name in query);
    const sessions = state.sessions.filter((session) => filterNames.every((name) => session[name] === query[name]));
    return buildListPage(sessions, query);
  });

  server.get('/v1/refunds', ({ query }) => buildListPage(state.refunds, query));
  server.get('/v1/refunds/:id', ({ params }) => state.refunds.find(({ id }) => id === params.id));

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(state, { url, port: server.server.address().port, close: () => server.close() });
}
