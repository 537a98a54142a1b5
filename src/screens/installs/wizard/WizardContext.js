import { createContext, useContext } from 'react';

export const WizardContext = createContext(null);

/** Returns the value of `useWizardState` for the enclosing wizard. */
export function useWizard() {
  return useContext(WizardContext);
}
