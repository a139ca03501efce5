import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text.tsx';

/** The leading figure of a hero card. */
export function HeroAmount({ label, amountPence }: { label: string; amountPence: number }): ReactNode {
  return (
    <View accessible>
      <Text color="onHeroMuted">{label}</Text>
      <Text variant="figureLarge" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {formatPence(amountPence)}
      </Text>
    </View>
  );
}
