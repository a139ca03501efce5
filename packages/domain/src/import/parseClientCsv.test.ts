import { expect, test } from 'vitest';
import { parseClientCsv } from './parseClientCsv.ts';

function parseLines(...lines) {
  return parseClientCsv(lines.join('\n'));
}

function summarizeClients({ clients }) {
  return clients.map(({ name, phone, addressText, dogs }) => [name, phone, addressText, dogs.map((dog) => dog.name)]);
}

const CLEAN_CSV = `Name,Phone,Address,Dogs
Zoë Park,07700 900111,"5 Elm Row, Leeds","Bo, Max"
Ben Cole,07700 900112,"9 Quay Side, York",Kit`;

test.each([
  ['nothing unusual', CLEAN_CSV],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['a title row and empty rows', `Clients,,,\n,,,\n${CLEAN_CSV.replaceAll('\n', '\n\n')}\n,,,`],
  ['the header repeated', CLEAN_CSV.replace('Ben', 'Name,Phone,Address,Dogs\nBen')],
  ['a ruled line', CLEAN_CSV.replace('\n', '\n---,---,---,---\n')],
  ['no leading zeros', CLEAN_CSV.replaceAll('07700 ', '7700')],
  ['other headings', CLEAN_CSV.replace(/.*/, ' CUSTOMER ,Mobile no.,home address,Pet’s name(s)')],
  [
    'semicolons',
    'sep=;\nName;Phone;Address;Dogs\nZoë Park;07700 900111;5 Elm Row, Leeds;Bo, Max\nBen Cole;07700 900112;9 Quay Side, York;Kit',
  ],
  [
    'tabs',
    'Name\tPhone\tAddress\tDogs\nZoë Park\t07700 900111\t5 Elm Row, Leeds\tBo and Max\nBen Cole\t07700 900112\t9 Quay Side, York\tKit',
  ],
  ['a row for each dog', `${CLEAN_CSV.replace('"Bo, Max"', 'Bo')}\nZOE PARK,+447700900111,,Max`],
  ['the owner on the first dog’s row only', CLEAN_CSV.replace('"Bo, Max"', 'Bo\n,,,Max')],
  [
    'split names, addresses and dogs',
    'Surname,First name,Town,Street,Tel,Dog 1,Dog 2\nPark,Zoë,Leeds,5 Elm Row,07700 900111,Bo,Max\nCole,Ben,York,9 Quay Side,07700 900112,Kit,',
  ],
])('reads the same clients from a file with %s', (_description, text) => {
  const result = parseClientCsv(text);

  expect(summarizeClients(result)).toEqual([
    ['Zoë Park', '+447700900111', '5 Elm Row, Leeds', ['Bo', 'Max']],
    ['Ben Cole', '+447700900112', '9 Quay Side, York', ['Kit']],
  ]);
  expect(result.skippedRows).toEqual([]);
});

test('keeps the emergency contact of a Time To Pet export apart from the client', () => {
  const { clients } = parseLines(
    'Full Name,Email,Primary Phone,Name,Relationship,Email,Primary Phone,Pet Names',
    `${'Primary Contact,'.repeat(3)}${'Emergency Contact,'.repeat(4)}`,
    'Ben Cole,,,Kim Cole,Mother,kim@example.com,07700 900222,Kit',
  );

  expect(clients).toMatchObject([
    {
      name: 'Ben Cole',
      email: null,
      phone: null,
      emergencyContacts: [{ name: 'Kim Cole', phone: '+447700900222', relation: 'Mother' }],
    },
  ]);
});

test('never takes a recurring contact heading for the client’s own', () => {
  const { clients } = parseLines(
    'Full Name,Email,Primary Phone,Name,Email,Primary Phone',
    'Ben Cole,,,Kim Cole,kim@example.com,07700 900222',
  );

  expect(clients).toMatchObject([{ name: 'Ben Cole', email: null, phone: null }]);
});

test('reads a Google Contacts export', () => {
  const result = parseLines(
    'First Name,Last Name,Phone 1 - Label,Phone 1 - Value,Address 1 - Street,Address 1 - Formatted,Address 1 - City',
    'Ben,Cole,Mobile,+44 7700 900112 ::: 0113 496 0112,9 Quay Side,"9 Quay Side\nYork",York',
  );

  expect(summarizeClients(result)).toEqual([['Ben Cole', '+447700900112', '9 Quay Side\nYork', []]]);
});

test.each([
  ['Price', '£12.50', { walkRatePence: 1250 }],
  ['Price', '"12,50"', { walkRatePence: 1250 }],
  ['Price', 'n/a', { walkRatePence: null }],
  ['Boarding rate', 'GBP 35', { sitRatePence: 3500 }],
  ['Balance', '"1,250.00"', { openingBalancePence: 125_000 }],
  ['Balance', '"1.250,00"', { openingBalancePence: 125_000 }],
  ['Balance', '-£20', { openingBalancePence: -2000 }],
  ['Balance', '(20.00)', { openingBalancePence: -2000 }],
  ['Balance', '20 CR', { openingBalancePence: -2000 }],
  ['Credit', '20.00', { openingBalancePence: -2000 }],
  ['E-mail', 'Ben@Example.com', { email: 'ben@example.com' }],
  ['Mobile,Home phone', ',0113 496 0112', { phone: '+441134960112' }],
  ['Vet', 'Oak Vets - 0113 496 0000', { vetName: 'Oak Vets', vetPhone: '+441134960000' }],
  ['Mobile,Vet,Tel', ',Oak Vets,0113 496 0000', { phone: null, vetPhone: '+441134960000' }],
  ['Key safe,Alarm code', '0482,77', { entryInstructions: 'Key safe: 0482\nAlarm code: 77' }],
  ['Client Inactive?', 'Yes', { isInactive: true }],
  ['Name', 'Kit', { dogs: [{ name: 'Kit' }] }],
  ['Dogs,Breed', 'Bo & Max,Pug & Whippet', { dogs: [{ breed: 'Pug' }, { breed: 'Whippet' }] }],
  ['Dog,Breed', 'Bo,Collie/Lab', { dogs: [{ breed: 'Collie/Lab' }] }],
  ['Dog,Age', 'Bo,6 months', { dogs: [{ ageYears: 0.5 }] }],
  ['Dog,Medical', 'Bo,None', { dogs: [{ medicalNotes: '' }] }],
])('reads the columns %s from %s', (headings, cells, expectedFields) => {
  const { clients } = parseLines(`Owner,${headings}`, `Ben Cole,${cells}`);

  expect(clients).toMatchObject([{ name: 'Ben Cole', problems: [], ...expectedFields }]);
});

test.each([
  '2021-03-25',
  '25/03/2021',
  '25.3.21',
  '3/25/2021',
  '25th March 2021',
  '25-Mar-21',
  'March 25, 2021',
  '44280',
])('reads the birth date %s', (dateText) => {
  const { clients } = parseLines('Name,Dog,DOB', `Ben Cole,Kit,"${dateText}"`);

  expect(clients).toMatchObject([{ dogs: [{ birthDate: '2021-03-25' }], problems: [] }]);
});

test('reads an ambiguous date in the order that another date of the file shows', () => {
  const { clients } = parseLines('Name,Dog,DOB', 'Ben Cole,Kit,03/04/2021', 'Zoë Park,Bo,11/27/2020');

  expect(clients[0].dogs[0].birthDate).toBe('2021-03-04');
});

test.each([
  ['Email', 'ben at home', 'Email: “ben at home” isn’t an address like name@example.com, so it’s left out.'],
  ['Phone', '7.7009E+09', 'Phone: “7.7009E+09” isn’t a full number like 07700 900123, so it’s left out.'],
  ['Rate', '1.250', 'Walk rate: “1.250” isn’t an amount like 12.50, up to £100,000.00, so it’s left out.'],
  ['Dog,DOB', 'Kit,03/04/2021', 'Dog’s birth date: “03/04/2021” is read day first, as 3 April 2021.'],
  ['Dog,Breed', ',Pug', 'Dogs’ names: empty, so this dog is left out.'],
  ['Vet', 'v'.repeat(201), 'Vet: longer than 200 characters, so it’s left out.'],
])('keeps the client and names the row and cause of a problem in %s', (headings, cells, message) => {
  const { clients } = parseLines(`Name,${headings}`, '', `Ben Cole,${cells}`);

  expect(clients).toMatchObject([{ name: 'Ben Cole', problems: [{ rowNumber: 3, message }] }]);
});

test.each([
  [',07700 900111,Bo', 'It needs an owner’s name, of up to 200 characters.'],
  ['Total,,2', 'It looks like a total or a note, not a client.'],
  [
    'Park, Zoë,07700 900111,Bo',
    'It has more cells than there are headings. Put quotation marks around any value with a comma in it.',
  ],
])('reports the row %s as skipped', (line, message) => {
  const { skippedRows } = parseLines('Name,Phone,Dog', 'Ben Cole,,Kit', line);

  expect(skippedRows).toEqual([{ rowNumber: 3, message }]);
});

test('keeps two owners of the same name apart by their phone numbers', () => {
  const { clients } = parseLines('Name,Phone', 'Ben Cole,07700 900111', 'Ben Cole,07700 900112');

  expect(clients).toHaveLength(2);
});

test('counts a balance that is repeated for each dog once', () => {
  const { clients } = parseLines('Name,Dog,Owes', 'Zoë Park,Bo,30', 'Zoë Park,Max,30');

  expect(clients).toMatchObject([{ openingBalancePence: 3000 }]);
});

test('reports a value that differs between the rows of one owner', () => {
  const { clients } = parseLines('Name,Dog,Rate', 'Zoë Park,Bo,15', 'Zoë Park,Max,7');

  expect(clients[0].problems).toEqual([
    { rowNumber: 3, message: 'Zoë Park has a different walk rate in an earlier row, so this one is left out.' },
  ]);
});

test('reads a file without headings by a custom mapping', () => {
  const result = parseClientCsv('Kit,Ben Cole,07700 900112', ['dogName', 'name', 'phone']);

  expect(summarizeClients(result)).toEqual([['Ben Cole', '+447700900112', '', ['Kit']]]);
});

test.each([
  ['an empty file', '', 'This file has no clients in it.'],
  ['a renamed workbook', 'PK\u0003\u0004\u0014\u0000', 'This isn’t a CSV file. Save your list as CSV'],
  ['a vCard', 'BEGIN:VCARD\nFN:Ben Cole', 'This isn’t a CSV file.'],
  ['an unclosed quotation mark', 'Name,Dog\n"Ben Cole,Kit\nZoë Park,Bo', 'Row 2 has a quotation mark'],
  ['5,001 rows', `Name\n${'Ben Cole\n'.repeat(5001)}`, 'over the limit of 5,000 rows'],
  ['501 columns', `Name\nBen Cole${','.repeat(500)}`, 'over the limit of 500 columns'],
])('refuses %s', (_description, text, message) => {
  expect(() => parseClientCsv(text)).toThrow(message);
});

test('keeps a medical note that only the second row of a dog has', () => {
  const { clients } = parseClientCsv('Name,Dog,Medical notes\nBen Cole,Kit,\nBen Cole,Kit,Epileptic');

  expect(clients[0].dogs).toMatchObject([{ name: 'Kit', medicalNotes: 'Epileptic' }]);
});

test('reports a medical note that differs between two rows of a dog', () => {
  const { clients } = parseClientCsv('Name,Dog,Medical notes\nBen Cole,Kit,Deaf\nBen Cole,Kit,Epileptic');

  expect(clients[0].problems).toEqual([
    { rowNumber: 3, message: 'Kit has a different medical note in an earlier row, so this one is left out.' },
  ]);
});
