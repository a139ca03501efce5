import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen.tsx';
import { DeletedClientsScreen } from '../screens/clients/DeletedClientsScreen.tsx';
import { EditClientScreen } from '../screens/clients/editor/EditClientScreen.tsx';
import { EntryInstructionsEditorScreen } from '../screens/clients/editor/EntryInstructionsEditorScreen.tsx';
import { NewClientScreen } from '../screens/clients/editor/NewClientScreen.tsx';
import { DogEditorScreen } from '../screens/dogs/DogEditorScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const clientScreens = {
  ClientDetail: ClientDetailScreen,
  DeletedClients: DeletedClientsScreen,
  NewClient: { screen: NewClientScreen, options: editorOptions },
  EditClient: { screen: EditClientScreen, options: editorOptions },
  EntryInstructionsEditor: { screen: EntryInstructionsEditorScreen, options: editorOptions },
  DogEditor: { screen: DogEditorScreen, options: editorOptions },
};
