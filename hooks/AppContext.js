import { createContext } from 'react';

/** Holds `{ adapters, sessionStore }`. Components read it through the hooks in this directory. */
const AppContext = createContext(null);

export default AppContext;
