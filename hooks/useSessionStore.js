import { useContext } from 'react';
import { useStore } from 'zustand';

import AppContext from './AppContext';

/** Returns the part of the session store that `selector` picks, and re-renders when it changes. */
const useSessionStore = (selector) => useStore(useContext(AppContext).sessionStore, selector);

export default useSessionStore;
