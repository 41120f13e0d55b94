import { createContext, type ReactNode } from 'react';

/** What each `Screen` below the provider shows when it has no `headerAction` of its own. */
export const DefaultHeaderActionContext = createContext<ReactNode>(null);
