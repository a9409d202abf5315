import { createContext, type ReactNode } from 'react';

/** A layer is drawn at its host, beyond the providers in between. This puts them around it again. */
export const LayerWrap = createContext<(content: ReactNode) => ReactNode>((content) => content);
