/** Requests of `device` whose URL ends with `path` reach the server, but their responses are lost. */
export function dropResponses(device, path) {
  const sendRequest = device.services.fetch;
  device.services.fetch = async (url, options) => {
    const response = await sendRequest(url, options);
    if (url.endsWith(path)) throw new TypeError('Network request failed');
    return response;
  };
}
