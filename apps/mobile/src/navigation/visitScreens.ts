import { ClientVisitsScreen } from '../screens/visits/ClientVisitsScreen.tsx';
import { VisitDetailScreen } from '../screens/visits/detail/VisitDetailScreen.tsx';
import { EditVisitScreen } from '../screens/visits/log/EditVisitScreen.tsx';
import { SitNotesScreen } from '../screens/visits/log/SitNotesScreen.tsx';
import { UnbookedVisitLogScreen } from '../screens/visits/log/UnbookedVisitLogScreen.tsx';
import { VisitLogScreen } from '../screens/visits/log/VisitLogScreen.tsx';
import { WalkLogScreen } from '../screens/visits/log/WalkLogScreen.tsx';
import { NewVisitScreen } from '../screens/visits/NewVisitScreen.tsx';
import { WalkReportsScreen } from '../screens/visits/reports/WalkReportsScreen.tsx';
import { AddWalkDogScreen } from '../screens/walks/AddWalkDogScreen.tsx';
import { DropOffsScreen } from '../screens/walks/DropOffsScreen.tsx';
import { LiveWalkScreen } from '../screens/walks/LiveWalkScreen.tsx';
import { PickUpsScreen } from '../screens/walks/PickUpsScreen.tsx';
import { WalkPickUpsScreen } from '../screens/walks/WalkPickUpsScreen.tsx';
import { editorOptions } from './editorOptions.ts';

export const visitScreens = {
  PickUps: PickUpsScreen,
  WalkPickUps: WalkPickUpsScreen,
  DropOffs: DropOffsScreen,
  VisitLog: VisitLogScreen,
  WalkLog: WalkLogScreen,
  UnbookedVisitLog: UnbookedVisitLogScreen,
  SitNotes: SitNotesScreen,
  EditVisit: EditVisitScreen,
  WalkReports: WalkReportsScreen,
  VisitDetail: VisitDetailScreen,
  ClientVisits: ClientVisitsScreen,
  LiveWalk: { screen: LiveWalkScreen, options: editorOptions },
  AddWalkDog: { screen: AddWalkDogScreen, options: editorOptions },
  NewVisit: { screen: NewVisitScreen, options: editorOptions },
};
