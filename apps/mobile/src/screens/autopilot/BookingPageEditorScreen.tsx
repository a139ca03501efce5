import { bookingSlugSchema, getBookingPagePath, suggestBookingSlug } from '@dog-walker/domain/api/bookingSlug.ts';
import { bookingPageFormSchema } from '@dog-walker/domain/forms/bookingPageForm.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { omit } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { updateBookingPage } from '../../data/autopilot/bookingPageCommands.ts';
import { claimBookingSlug, SLUG_TAKEN_MESSAGE } from '../../data/autopilot/bookingSlug.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useEnablePush } from '../../hooks/useEnablePush.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { removeScheme } from './removeScheme.ts';
import { useSlugAvailability } from './useSlugAvailability.ts';

function BookingPageForm({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const { apiUrl } = useServices();
  const enablePush = useEnablePush();
  const isOnline = useIsOnline();
  const isNewPage = walker.bookingSlug === null;

  const form = useForm({
    schema: bookingPageFormSchema,
    initialValues: {
      bookingSlug: walker.bookingSlug ?? suggestBookingSlug(walker.businessName),
      bookingPageIntroduction: walker.bookingPageIntroduction,
      boardingLicenceNumber: walker.boardingLicenceNumber,
    },
    onSubmit: async ({ bookingSlug }, changes) => {
      if (isNewPage || changes.bookingSlug) await claimBookingSlug(runtime, bookingSlug);
      await runtime.runCommand(updateBookingPage, {
        ...omit(changes, ['bookingSlug']),
        ...(isNewPage && { isBookingPageEnabled: true }),
      });
      navigation.goBack();
      if (isNewPage) await enablePush();
    },
  });

  const slug = bookingSlugSchema.safeParse(form.values.bookingSlug).data;
  const newSlug = slug === walker.bookingSlug ? undefined : slug;
  const isAvailable = useSlugAvailability(newSlug);
  const address = removeScheme(apiUrl + getBookingPagePath(slug ?? '…'));

  return (
    <FormScreen
      form={form}
      header={<StackHeader title="Link and introduction" isEditor />}
      submitLabel={isNewPage ? 'Publish my page' : 'Save page'}
    >
      <Card>
        <TextField
          label="Your link"
          autoCapitalize="none"
          autoCorrect={false}
          hint={isAvailable ? `${address} is available` : address}
          {...form.bindText('bookingSlug')}
          {...(isAvailable === false && { error: SLUG_TAKEN_MESSAGE })}
        />
        {newSlug !== undefined && !isOnline && (
          <Notice tone="warning" icon={CloudOff} message="Choosing a link needs a connection." />
        )}
        {newSlug !== undefined && !isNewPage && (
          <Notice tone="warning" message="Your old link will stop working, on flyers too." />
        )}
      </Card>
      <Card>
        <TextField
          label="Introduction"
          kind="paragraph"
          hint="A line or two on what you do and the area you cover."
          {...form.bindText('bookingPageIntroduction')}
        />
        <TextField
          label="Boarding licence number"
          autoCapitalize="characters"
          autoCorrect={false}
          hint="Optional. If you’re licensed in England, your page must show it."
          {...form.bindText('boardingLicenceNumber')}
        />
      </Card>
    </FormScreen>
  );
}

export function BookingPageEditorScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  return query.data ? <BookingPageForm walker={query.data} /> : <QueryFallbackScreen query={query} />;
}
