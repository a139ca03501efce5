import type { DeviceSummary } from '@dog-walker/domain/api/account.ts';
import { formatInvoiceNumber } from '@dog-walker/domain/billing/invoiceNumber.ts';
import { createIntegerInputSchema } from '@dog-walker/domain/forms/inputSchemas.ts';
import { MAX_INVOICE_SEQUENCE_NUMBER } from '@dog-walker/domain/limits.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Card } from '../../components/Card.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { takeOverInvoiceNumbering } from '../../data/account/deviceRequests.ts';
import { getInvoiceNumbering, type InvoiceNumbering } from '../../data/invoices/getInvoiceNumbering.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import type { Reader } from '../../database/Database.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

interface Numbering extends InvoiceNumbering {
  prefix: string;
}

async function getNumbering(reader: Reader): Promise<Numbering> {
  return { ...(await getInvoiceNumbering(reader)), prefix: (await getWalker(reader)).invoicePrefix };
}

function TakeoverForm({ device, numbering }: { device: DeviceSummary; numbering: Numbering }): ReactNode {
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const numberSchema = createIntegerInputSchema(numbering.nextSequenceNumber, MAX_INVOICE_SEQUENCE_NUMBER);
  const describeNextInvoice = (sequenceNumber: number): string =>
    `Your next invoice will be ${formatInvoiceNumber(numbering.prefix, sequenceNumber, device.invoiceNumberSuffix)}`;

  const form = useForm({
    schema: z.object({ nextInvoiceNo: numberSchema }),
    initialValues: { nextInvoiceNo: String(numbering.nextSequenceNumber) },
    onSubmit: async ({ nextInvoiceNo }) => {
      await takeOverInvoiceNumbering(runtime, device.id, nextInvoiceNo);
      navigation.goBack();
      showToast({ message: describeNextInvoice(nextInvoiceNo) });
    },
  });
  const typedNumber = numberSchema.safeParse(form.values.nextInvoiceNo).data;

  return (
    <FormScreen form={form} header={<StackHeader isEditor />} submitLabel="Take over numbering">
      <PageIntro
        title="Carry on its invoice numbers?"
        subtitle={`${device.name} is signed out. This phone can drop its own letter and continue where that one stopped.`}
      />
      <Card>
        <TextField
          label="Next invoice number"
          kind="integer"
          hint={typedNumber === undefined ? undefined : describeNextInvoice(typedNumber)}
          {...form.bindText('nextInvoiceNo')}
        />
      </Card>
      <Notice
        tone="warning"
        message="That phone may have sent invoices that were never backed up. Check your sent emails and WhatsApp, and enter a number after the last one."
      />
    </FormScreen>
  );
}

export function TakeOverNumberingScreen({ route }: StaticScreenProps<{ device: DeviceSummary }>): ReactNode {
  const query = useScreenQuery(getNumbering);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <TakeoverForm device={route.params.device} numbering={query.data} />;
}
