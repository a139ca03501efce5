/** Makes the walker choose this file the next time that `device` opens the document picker. */
export function offerFile(device, text, name = 'clients.csv') {
  device.services.documentPicker.chooseFile = async () => ({ name, bytes: new TextEncoder().encode(text) });
}

/** A CSV file of "Owner 1" to "Owner <clientCount>", each with one dog. */
export function buildNumberedClientCsv(clientCount) {
  const rows = Array.from({ length: clientCount }, (_, index) => `Owner ${index + 1},Dog ${index + 1}`);
  return ['Name,Dog', ...rows].join('\n');
}
