import { expect, test } from 'vitest';
import { searchClients } from './searchClients.ts';

const clients = [
  { name: 'Siân Evans', addressText: '2 Mill Court', phone: '+447700900102', dogs: [{ name: 'Rolo' }] },
  { name: 'Tom O’Neill', addressText: '5 Quarry Steps', phone: null, dogs: [{ name: 'Otis' }] },
];

test.each([
  ['SIAN', ['Siân Evans']],
  ["o'neill", ['Tom O’Neill']],
  ['otis', ['Tom O’Neill']],
  ['mill rolo', ['Siân Evans']],
  ['07700 900', ['Siân Evans']],
  ['+44 (0)7700 900102', ['Siân Evans']],
  ['%', []],
  ['', ['Siân Evans', 'Tom O’Neill']],
])('%j finds %j', (query, expected) => {
  expect(searchClients(clients, query).map((client) => client.name)).toEqual(expected);
});
