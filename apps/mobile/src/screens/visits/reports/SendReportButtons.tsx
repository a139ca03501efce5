import { getFirstName } from '@dog-walker/domain/text.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import type { VisitDetails } from '../../../data/visits/visitDetails.ts';
import { useIsNarrow } from '../../../hooks/useIsNarrow.ts';
import { layout } from '../../../theme/layout.ts';
import { useSendReport } from './useSendReport.ts';

export function SendReportButtons({ visit }: { visit: VisitDetails }): ReactNode {
  const sendReport = useSendReport();
  const isNarrow = useIsNarrow();
  const firstName = getFirstName(visit.client.name);
  const shareReport = (): void => sendReport(visit, 'shareSheet');
  if (visit.client.phone === null) {
    return <Button label={`Share ${firstName}’s report`} icon={Share2} onPress={shareReport} />;
  }
  return (
    <View style={layout.tightRow}>
      <Button
        label={`${isNarrow ? 'Send' : 'WhatsApp'} ${firstName}’s report`}
        icon={isNarrow ? undefined : MessageCircle}
        onPress={() => sendReport(visit, 'whatsApp')}
        style={layout.fill}
      />
      <Button label="Share another way" variant="tonal" icon={Share2} isIconOnly onPress={shareReport} />
    </View>
  );
}
