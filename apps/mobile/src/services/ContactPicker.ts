/** A field that the contact lacks is empty. */
export interface PickedContact {
  name: string;
  phone: string;
  email: string;
  addressText: string;
}

export interface ContactPicker {
  pickContact(): Promise<PickedContact | 'cancelled' | 'denied'>;
}
