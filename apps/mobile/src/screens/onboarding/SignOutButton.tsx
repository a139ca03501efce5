import { useState, type ReactNode } from 'react';
import { SignOutSheet } from '../../components/sync/SignOutSheet.tsx';
import { TextButton } from '../../components/TextButton.tsx';

export function SignOutButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton label="Use a different email" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SignOutSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
