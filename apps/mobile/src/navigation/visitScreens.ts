import { VisitLogScreen } from '../screens/visits/VisitLogScreen.tsx';

export const visitScreens = { VisitLog: VisitLogScreen };
