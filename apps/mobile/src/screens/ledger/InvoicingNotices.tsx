import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice.tsx';
import type { InvoicingWarnings } from '../../data/invoices/getInvoicingWarnings.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function InvoicingNotices({ isBankTextMissing, newSuffix }: InvoicingWarnings): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      {isBankTextMissing && (
        <Notice
          tone="warning"
          icon={Landmark}
          message="Add bank details so clients can pay"
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      )}
      {newSuffix !== null && (
        <Notice
          tone="neutral"
          icon={Smartphone}
          message={`Invoices will end in ${newSuffix}. New phone? Sign out the old one.`}
          onPress={() => navigation.navigate('Devices')}
        />
      )}
    </>
  );
}
