import type { LedgerEntry, Payment } from '@dog-walker/domain/model/billing.ts';
import type { LucideIcon } from 'lucide-react-native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/tones.ts';
import { IconTile } from '../IconTile.tsx';

type LedgerKind = LedgerEntry['kind'] | Payment['method'];

const tilesByKind: Record<LedgerKind, { icon: LucideIcon; tone: Tone }> = {
  walk: { icon: PawPrint, tone: 'primary' },
  sit: { icon: Moon, tone: 'sit' },
  cancellation: { icon: CalendarX, tone: 'neutral' },
  charge: { icon: Tag, tone: 'neutral' },
  discount: { icon: BadgePercent, tone: 'neutral' },
  openingBalance: { icon: BookOpen, tone: 'neutral' },
  bankTransfer: { icon: Landmark, tone: 'warning' },
  cash: { icon: Banknote, tone: 'warning' },
  card: { icon: CreditCard, tone: 'warning' },
  writeOff: { icon: Eraser, tone: 'neutral' },
};

/** The tile of a ledger entry's kind or a payment's method. */
export function LedgerIcon({ kind }: { kind: LedgerKind }): ReactNode {
  return <IconTile {...tilesByKind[kind]} />;
}
