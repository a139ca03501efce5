export const ERASURE_DESCRIPTION =
  'Clears entry codes, contact details, dogs, notes, photos and routes for good. Invoices are kept.';
