import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';

/** The views of the error messages that a `FormScreen` currently shows. */
export const FieldErrorContext = createContext<Set<ComponentRef<typeof View>> | null>(null);
