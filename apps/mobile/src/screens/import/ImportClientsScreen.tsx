import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import PawPrint from 'lucide-react-native/icons/paw-print';
import SheetIcon from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PageIntro } from '../../components/PageIntro.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { getImportTarget } from '../../data/import/importClients.ts';
import { pickClientFile, type ClientFile } from '../../data/import/pickClientFile.ts';
import { useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { ImportPreview } from './ImportPreview.tsx';

function Introduction(): ReactNode {
  return (
    <>
      <PageIntro
        title="Bring your clients"
        subtitle="Owners, dogs, rates, vets and entry codes, in one go. You’ll check everything before it’s added."
      />
      <SectionHeader title="Works with" />
      <RowGroup>
        <ListRow
          title="Any spreadsheet"
          subtitle="Save it as CSV, with headings like Name, Phone and Dog"
          leading={<IconTile icon={SheetIcon} />}
        />
        <ListRow
          title="Time To Pet"
          subtitle="Export your client list as CSV"
          leading={<IconTile icon={PawPrint} tone="sit" />}
        />
        <ListRow
          title="Google Contacts"
          subtitle="Export your clients as Google CSV"
          leading={<IconTile icon={BookUser} tone="warning" />}
        />
      </RowGroup>
      <Notice
        tone="primary"
        icon={ShieldCheck}
        message="The file is read on this phone, and entry codes are encrypted as they’re added."
      />
    </>
  );
}

function FileError({ message }: { message: string }): ReactNode {
  return (
    <>
      <PageIntro title="Can’t read that file" subtitle="Nothing has been added." />
      <Notice tone="warning" icon={FileX} message={message} />
      <SectionHeader title="To save as CSV" />
      <RowGroup>
        <ListRow title="Excel" subtitle="File, Save As, CSV UTF-8" leading={<IconTile icon={SheetIcon} />} />
        <ListRow title="Numbers" subtitle="Export, CSV" leading={<IconTile icon={SheetIcon} />} />
        <ListRow title="Google Sheets" subtitle="File, Download, CSV" leading={<IconTile icon={SheetIcon} />} />
      </RowGroup>
    </>
  );
}

export function ImportClientsScreen(): ReactNode {
  const { documentPicker } = useServices();
  const targetQuery = useScreenQuery(getImportTarget);
  const [file, setFile] = useState<ClientFile | null>(null);
  const [error, setError] = useState<string | null>(null);
  const filePick = useAction(async () => {
    setFile(await pickClientFile(documentPicker));
    setError(null);
  }, setError);
  if (!targetQuery.data) return <QueryFallbackScreen query={targetQuery} />;
  if (file) return <ImportPreview file={file} target={targetQuery.data} onChange={setFile} />;

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label="Choose a CSV file" icon={FileUp} onPress={filePick.run} isPending={filePick.isPending} />}
    >
      {error === null ? <Introduction /> : <FileError message={error} />}
    </Screen>
  );
}
