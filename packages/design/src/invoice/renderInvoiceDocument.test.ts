import { expect, test } from 'vitest';
import { renderInvoiceDocument } from './renderInvoiceDocument.ts';

const invoice = {
  number: 'INV-0045',
  issueDate: '2027-01-16',
  dueDate: '2027-01-30',
  voidedAt: null,
  payLinkUrl: 'https://example.com/pay/token',
  issuer: {
    name: 'Sam Reed',
    businessName: 'Muddy Paws',
    addressText: '3 Orchard Lane\nBristol',
    email: 'sam@example.com',
    phone: '+447700900123',
    bankText: 'S Reed 00-00-00 00000000',
  },
  recipient: { name: 'Siân Evans', addressText: '8 Canal Street', dogNames: ['Luna'] },
  lines: [
    {
      kind: 'walk',
      description: 'Walk · Luna',
      serviceDate: '2026-12-29',
      quantity: 1,
      amountPence: 1500,
      durationMin: 60,
    },
    { kind: 'sit', description: 'Sit · Luna', serviceDate: '2027-01-13', quantity: 3, amountPence: 10_500 },
  ],
  totalPence: 12_000,
  receivedPence: 0,
  refundedPence: 0,
  writtenOffPence: 0,
  creditAppliedPence: 0,
  amountDuePence: 12_000,
};

function renderText(fields = {}, isPayableByCard = true) {
  const [, body] = renderInvoiceDocument({ ...invoice, ...fields }, isPayableByCard).split('<body>');
  return body.replace(/( ?<[^>]+> ?)+/g, ' ');
}

test.each([
  'Invoice INV-0045',
  'Sam Reed trading as Muddy Paws 3 Orchard Lane, Bristol 07700 900123 · sam@example.com',
  'Billed to Siân Evans 8 Canal Street',
  'Issued 16 January 2027 Due 30 January 2027',
  '29 Dec 2026 Walk · Luna, 60 min £15.00 £15.00',
  '13–16 Jan Sit · Luna, 3 nights £35.00 £105.00',
  'Total due £120.00',
  'S Reed 00-00-00 00000000 Reference: INV-0045',
  'Pay £120.00 by card',
  'Thank you for trusting us with Luna.',
])('prints "%s"', (expectedText) => {
  expect(renderText()).toContain(expectedText);
});

test('prints the credit between the total and the amount due', () => {
  const text = renderText({ creditAppliedPence: 1000, amountDuePence: 11_000 });

  expect(text).toContain('Total £120.00 Credit applied -£10.00 Total due £110.00');
});

test('has no card button when the invoice is not payable by card', () => {
  expect(renderText({}, false)).not.toContain('by card');
});

test('has no card button before the invoice has a pay link', () => {
  expect(renderText({ payLinkUrl: null })).not.toContain('by card');
});

test('does not repeat a duration that the service name states', () => {
  const line = { ...invoice.lines[0], description: '30 min walk · Luna', durationMin: 30 };

  expect(renderText({ lines: [line] })).toContain('30 min walk · Luna £15.00');
});

test('signs off with the business name when no dog was visited', () => {
  const recipient = { ...invoice.recipient, dogNames: [] };

  expect(renderText({ recipient })).toContain('Thank you for choosing Muddy Paws.');
});

test('labels a void invoice', () => {
  expect(renderText({ voidedAt: 1, amountDuePence: 0 })).toContain('Void invoice INV-0045');
});

test('prints the payment of a void invoice as credit', () => {
  const text = renderText({ voidedAt: 1, receivedPence: 5000, amountDuePence: 0 });

  expect(text).toContain('Total £120.00 Cancelled -£120.00 Paid -£50.00 Kept as credit £50.00 Total due £0.00');
});

test('escapes markup in a name', () => {
  const text = renderText({ recipient: { name: '<img src=x>', addressText: '', dogNames: [] } });

  expect(text).toContain('&lt;img src=x');
});
