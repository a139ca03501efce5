import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { formatElapsedTime } from '@dog-walker/domain/time/formatElapsedTime.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../components/Text.tsx';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';

/** The only component that renders every second. */
export function ElapsedTime({
  startedAt,
  ...textProps
}: { startedAt: EpochMs } & ComponentProps<typeof Text>): ReactNode {
  const elapsedMs = useCurrentTime(SECOND_MS) - startedAt;
  return (
    <Text role="timer" isTabular {...textProps}>
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}
