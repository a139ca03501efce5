import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { resetCalendarFeedUrl } from '../../data/autopilot/resetCalendarFeedUrl.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCopyLink } from '../../hooks/useCopyLink.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useOpenUrl } from '../../hooks/useOpenUrl.ts';
import { layout } from '../../theme/layout.ts';
import { LockedScreen } from './LockedScreen.tsx';
import { removeScheme } from './removeScheme.ts';

const TITLE = 'Calendar feed';

/** Android has no handler for webcal URLs, so there the URL is passed to Google Calendar's website. */
function buildSubscribeUrl(feedUrl: string): string {
  const webcalUrl = `webcal://${removeScheme(feedUrl)}`;
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}

function CalendarFeed({ feedUrl }: { feedUrl: string }): ReactNode {
  const runtime = useRuntime();
  const { requestConfirmation, showToast } = useOverlays();
  const openUrl = useOpenUrl();
  const copyLink = useCopyLink();
  const isOnline = useIsOnline();
  const reset = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Reset your calendar link?',
      message: 'Every calendar that uses the old link stops updating, including yours. Add the new link to carry on.',
      confirmLabel: 'Reset link',
    });
    if (!isConfirmed) return;
    await resetCalendarFeedUrl(runtime);
    showToast({ message: 'New link ready. The old one has stopped working.' });
  });

  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <Card isHero>
        <View style={layout.tightStack}>
          <Text role="heading" variant="headline" color="onHero">
            Walks in your own calendar
          </Text>
          <Text color="onHeroMuted">Add it on this phone, or copy the link into Google Calendar or Outlook.</Text>
        </View>
        <Button
          label="Add to my calendar"
          icon={CalendarPlus}
          variant="accent"
          onPress={() => openUrl(buildSubscribeUrl(feedUrl))}
        />
        <Button label="Copy link" icon={Copy} variant="hero" onPress={() => copyLink(feedUrl)} />
        <Text variant="caption" color="onHeroMuted" numberOfLines={1} style={layout.centeredText}>
          {removeScheme(feedUrl)}
        </Text>
      </Card>

      <SectionHeader title="Good to know" />
      <RowGroup>
        <ListRow
          title="4 weeks back, 8 weeks ahead"
          subtitle="And any one-off booking after that"
          leading={<IconTile icon={CalendarRange} />}
        />
        <ListRow
          title="Updates by itself"
          subtitle="Some calendars take up to a day"
          leading={<IconTile icon={RefreshCw} />}
        />
        <ListRow
          title="No entry codes or notes"
          subtitle="It does show names, addresses and phones, so keep the link private"
          leading={<IconTile icon={ShieldCheck} />}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Reset the link"
          subtitle={isOnline ? 'If someone else has got hold of it' : 'Needs a connection'}
          leading={<IconTile icon={RotateCcw} tone="error" />}
          trailing={null}
          onPress={reset.run}
        />
      </RowGroup>
    </Screen>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  const walker = query.data;
  if (!walker) return <QueryFallbackScreen query={query} />;
  if (!walker.isSubscribed || walker.calendarFeedUrl === null) return <LockedScreen title={TITLE} />;
  return <CalendarFeed feedUrl={walker.calendarFeedUrl} />;
}
