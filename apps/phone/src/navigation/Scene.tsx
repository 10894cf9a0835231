import type { PropsWithChildren, ReactNode } from 'react';

/** A phone puts covered screens away by itself. The web twin marks them for page.css. */
export const Scene = ({ children }: PropsWithChildren): ReactNode => children;
