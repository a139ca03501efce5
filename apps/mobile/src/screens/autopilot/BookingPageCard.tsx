import { getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCopyLink } from '../../hooks/useCopyLink.ts';
import { useOpenUrl } from '../../hooks/useOpenUrl.ts';
import { layout } from '../../theme/layout.ts';
import { removeScheme } from './removeScheme.ts';

interface Props {
  businessName: string;
  slug: string;
  isEnabled: boolean;
}

export function BookingPageCard({ businessName, slug, isEnabled }: Props): ReactNode {
  const { apiUrl, sharing } = useServices();
  const openUrl = useOpenUrl();
  const copyLink = useCopyLink();
  const url = apiUrl + getBookingPagePath(slug);
  const share = useAction(() => sharing.shareText(`See when I’m free and book with ${businessName}: ${url}`));

  return (
    <Card isHero>
      <View accessible style={layout.tightStack}>
        <Text variant="label" color={isEnabled ? 'accent' : 'onHeroMuted'}>
          {isEnabled ? 'On · taking requests' : 'Off · owners see that you’re closed'}
        </Text>
        <Text variant="headline" color="onHero" numberOfLines={3}>
          {businessName}
        </Text>
        <Text color="onHeroMuted">{removeScheme(url)}</Text>
      </View>
      {isEnabled && (
        <View style={layout.tightRow}>
          <Button label="Share" icon={Share} variant="accent" onPress={share.run} style={layout.fill} />
          <Button label="Preview" icon={Eye} variant="hero" isIconOnly onPress={() => openUrl(url)} />
          <Button label="Copy link" icon={Copy} variant="hero" isIconOnly onPress={() => copyLink(url)} />
        </View>
      )}
    </Card>
  );
}
