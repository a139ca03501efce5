import { compact } from 'es-toolkit';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { ContactPicker } from '../services/ContactPicker.ts';

export const nativeContactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns an id only, and reading that contact's fields needs the permission.
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';

    const [name, phones, [email], [address]] = await Promise.all([
      contact.getFullName(),
      contact.getPhones(),
      contact.getEmails(),
      contact.getAddresses(),
    ]);
    const phone = phones.find(({ label }) => /mobile|iphone/i.test(label ?? '')) ?? phones[0];
    return {
      name,
      phone: phone?.number ?? '',
      email: email?.address ?? '',
      addressText: compact([address?.street, address?.city, address?.postcode]).join('\n'),
    };
  },
};
