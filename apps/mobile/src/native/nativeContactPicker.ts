import { compact } from 'es-toolkit';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { ContactPicker, PickedContact } from '../services/ContactPicker.ts';
import { findErrorCode } from './findErrorCode.ts';

/** With limited access, the iOS picker lists every contact, and reading one that is not shared rejects with this. */
const CONTACT_NOT_SHARED_CODE = 'ERR_CONTACT_NOT_FOUND';

async function readContact(contact: Contact): Promise<PickedContact> {
  const [name, phones, [email], [address]] = await Promise.all([
    // Despite its declared type, it is null on Android for a contact without a name.
    contact.getFullName() as Promise<string | null>,
    contact.getPhones(),
    contact.getEmails(),
    contact.getAddresses(),
  ]);
  const phone = phones.find(({ label }) => /mobile|iphone/i.test(label ?? '')) ?? phones[0];
  return {
    name: name ?? '',
    phone: phone?.number ?? '',
    email: email?.address ?? '',
    addressText: compact([address?.street, address?.city, address?.postcode]).join('\n'),
  };
}

export const nativeContactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns an id only, and reading that contact's fields needs the permission.
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';
    try {
      return await readContact(contact);
    } catch (error) {
      if (findErrorCode(error) === CONTACT_NOT_SHARED_CODE) return 'denied';
      throw error;
    }
  },
};
