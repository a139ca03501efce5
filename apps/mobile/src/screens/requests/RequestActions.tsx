import { getFirstName } from '@dog-walker/domain/text.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { acceptRequest, declineRequest } from '../../data/requests/requestCommands.ts';
import type { RequestOverview } from '../../data/requests/requestQueries.ts';
import { useOverlays, useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

interface Props {
  overview: RequestOverview;
  /** Null to accept the request for a new client. */
  clientId: string | null;
}

export function RequestActions({ overview: { request, canCreateClient }, clientId }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { haptics } = useServices();
  const { showToast, requestConfirmation } = useOverlays();
  const isOnline = useIsOnline();
  const firstName = getFirstName(request.requester.name);

  function closeRequest(outcome: string): void {
    navigation.goBack();
    showToast({ message: `${outcome}. We’ll email ${firstName} ${isOnline ? 'now' : 'when you’re back online'}.` });
  }

  const acceptAction = useAction(async () => {
    if (clientId === null && !canCreateClient) return navigation.navigate('Paywall');
    await runCommand(acceptRequest, request.id, clientId);
    haptics.playSuccess();
    closeRequest('Booked');
  });

  const declineAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Decline ${firstName}’s request?`,
      message: `We’ll send ${firstName} a polite email to say you can’t do this one.`,
      confirmLabel: 'Decline request',
    });
    if (!isConfirmed) return;
    await runCommand(declineRequest, request.id);
    closeRequest('Declined');
  });

  return (
    <ButtonRow>
      <Button label="Decline" variant="neutral" onPress={declineAction.run} />
      <Button label="Accept" icon={Check} onPress={acceptAction.run} />
    </ButtonRow>
  );
}
