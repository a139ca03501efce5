function createNetworkError() {
  return new TypeError('Network request failed');
}

function deliverRequest({ server }, { path, options }) {
  return fetch(server.url + path, options);
}

async function deliverWithoutResponse(simulation, request) {
  await (await deliverRequest(simulation, request)).arrayBuffer();
}

function dropRequest() {
  throw createNetworkError();
}

async function dropResponse(simulation, request) {
  await deliverWithoutResponse(simulation, request);
  throw createNetworkError();
}

async function repeatRequest(simulation, request) {
  await deliverWithoutResponse(simulation, request);
  return deliverRequest(simulation, request);
}

/** The device times out. A push still reaches the server, in a later step. */
function delayRequest({ delayedPushes }, request) {
  if (request.path === '/sync/push') delayedPushes.push(request);
  throw createNetworkError();
}

/** Another step runs between the server's response and its arrival. */
async function delayResponse(simulation, request, runConcurrentStep) {
  const response = await deliverRequest(simulation, request);
  const bufferedResponse = new Response(await response.arrayBuffer(), response);
  await runConcurrentStep();
  return bufferedResponse;
}

const transports = [
  [14, deliverRequest],
  [1, dropRequest],
  [2, dropResponse],
  [1, repeatRequest],
  [1, delayRequest],
  [3, delayResponse],
];

export async function deliverDelayedPush(simulation) {
  const request = simulation.delayedPushes.shift();
  if (request) await deliverWithoutResponse(simulation, request);
}

export function connectFaultyNetwork(simulation, device, runConcurrentStep) {
  device.services.apiUrl = '';
  device.services.fetch = async (path, options) => {
    const transport = simulation.random.pickWeightedItem(transports);
    simulation.trace.push({ device: device.name, event: transport.name, detail: path });
    if (path === '/sync/push' && transport !== dropRequest) simulation.history.recordPush(device.name);
    return transport(simulation, { path, options }, runConcurrentStep);
  };
}

export function connectReliableNetwork({ server }, device) {
  Object.assign(device.services, { apiUrl: server.url, fetch });
}
