import { createContext } from 'react';

/** A Map from field name to its view, which FormContent reads to scroll to the first error. */
export const FieldViewsContext = createContext(null);
