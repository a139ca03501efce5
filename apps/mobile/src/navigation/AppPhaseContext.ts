import { createContext } from 'react';
import type { OnboardingStep } from '../data/session/getOnboardingStep.ts';

export type AppPhase = 'signedOut' | OnboardingStep;

/** Selects the screens that the root stack contains. */
export const AppPhaseContext = createContext<AppPhase>('signedOut');
