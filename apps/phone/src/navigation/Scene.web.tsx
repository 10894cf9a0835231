import type { PropsWithChildren } from 'react';

export const Scene = ({ children }: PropsWithChildren) => <div className="scene">{children}</div>;
