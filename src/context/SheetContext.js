import {createContext} from 'react';

export const OpenSheetContext = createContext(null);

/** The open sheet that a component is inside of. */
export const OwnSheetContext = createContext(null);
