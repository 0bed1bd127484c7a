import type { RefObject } from 'react';
import type { View } from 'react-native';
import { createContext } from 'react';

export type ViewRef = RefObject<View | null>;

/** How the field being typed in asks the sheet around it, if any, to keep it in view. */
export const KeepInViewContext = createContext<(field: ViewRef) => void>(() => {});
