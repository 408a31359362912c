import {createContext, useState} from 'react';

export const SignInContext = createContext(null);

/** Holds where the last code went. Route params would put the number in a browser's address. */
export function SignInProvider({children}) {
  return <SignInContext value={useState(null)}>{children}</SignInContext>;
}
