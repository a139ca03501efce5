import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones.ts';
import { IconTile } from './IconTile.tsx';
import { ListRow } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';
import { SheetRows } from './SheetRows.tsx';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface Props {
  title: string;
  /** A false item is left out. */
  actions: readonly (SheetAction | false)[];
  onDismiss: () => void;
}

/** A menu. Choosing an action also dismisses it. */
export function ActionSheet({ title, actions, onDismiss }: Props): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <SheetRows>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.title}
              title={action.title}
              subtitle={action.subtitle}
              leading={<IconTile icon={action.icon} tone={action.tone} />}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          ))}
      </SheetRows>
    </Sheet>
  );
}
