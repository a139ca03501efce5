import type { DeviceSummary } from '@dog-walker/domain/api/account.ts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LoadingIndicator } from '../../components/LoadingIndicator.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { fetchDevices, signOutOtherDevice } from '../../data/account/deviceRequests.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { describeError } from '../../hooks/describeError.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { DeviceCard } from './DeviceCard.tsx';

const STATUS_ORDER: readonly DeviceSummary['status'][] = ['current', 'signedIn', 'revoked'];

interface DeviceButtonProps {
  device: DeviceSummary;
  canTakeOver: boolean;
  onSignedOut: () => Promise<unknown>;
}

function DeviceButton({ device, canTakeOver, onSignedOut }: DeviceButtonProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { requestConfirmation } = useOverlays();
  const offerTakeover = (): void => navigation.navigate('TakeOverNumbering', { device });
  const remoteSignOut = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${device.name}?`,
      message:
        'It stops backing up now. The next time it’s online, the app there locks and can no longer show entry codes.',
      confirmLabel: 'Sign it out',
    });
    if (!isConfirmed) return;
    await signOutOtherDevice(runtime, device.id);
    await onSignedOut();
    if (canTakeOver) offerTakeover();
  });

  if (device.status === 'signedIn') {
    return (
      <Button
        label="Sign out"
        accessibleLabel={`Sign out ${device.name}`}
        icon={LogOut}
        variant="neutral"
        onPress={remoteSignOut.run}
        isPending={remoteSignOut.isPending}
      />
    );
  }
  return (
    device.status === 'revoked' &&
    canTakeOver && <Button label="Take over its numbering" variant="tonal" onPress={offerTakeover} />
  );
}

export function DevicesScreen(): ReactNode {
  const runtime = useRuntime();
  const query = useQuery({
    queryKey: ['devices'],
    queryFn: () => fetchDevices(runtime),
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const header = <StackHeader title="Signed-in devices" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        {query.isError ? (
          <EmptyState
            icon={CloudOff}
            tone="neutral"
            title="Can’t show your devices"
            message={describeError(query.error)}
          >
            <Button label="Try again" onPress={() => void query.refetch()} />
          </EmptyState>
        ) : (
          <LoadingIndicator />
        )}
      </Screen>
    );
  }

  const devices = sortBy(query.data, [(device) => STATUS_ORDER.indexOf(device.status)]);
  // A device whose numbers have no suffix gains nothing from another one.
  const canTakeOver = devices.some((device) => device.status === 'current' && device.invoiceNumberSuffix !== '');
  return (
    <Screen header={header}>
      {devices.map((device) => (
        <DeviceCard key={device.id} device={device}>
          <DeviceButton device={device} canTakeOver={canTakeOver} onSignedOut={query.refetch} />
        </DeviceCard>
      ))}
      <Text variant="caption" color="textMuted" style={layout.centeredText}>
        If you lose a phone, sign in on another and sign the lost one out here. Each extra device adds a letter to its
        invoice numbers, so that two never issue the same one.
      </Text>
    </Screen>
  );
}
