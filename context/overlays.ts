import type { ReactNode } from 'react';
import { requiredContext } from './requiredContext';

/** Draws a node above every screen, or takes it away when given null. */
export type SetOverlay = (id: string, node: ReactNode) => void;

export const [OverlaysContext, useSetOverlay] = requiredContext<SetOverlay>('Overlays');
