import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** An editor rises like a modal but stays in the stack, because a native modal would cover sheets and toasts. */
export const editorOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 250 };
