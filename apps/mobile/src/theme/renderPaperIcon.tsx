import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

/** The Material icon names that Paper and its date picker request. */
const iconsByName: Record<string, LucideIcon> = {
  check: Check,
  close: X,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

export function renderPaperIcon({ name, color, size }: { name: string; color?: string; size: number }): ReactNode {
  const Glyph = iconsByName[name];
  return Glyph && <Glyph color={color} size={size} />;
}
