import { useContext } from 'react';

import AppContext from './AppContext';

/** Returns the device adapters that the entry point passed to `App`. */
const useAdapters = () => useContext(AppContext).adapters;

export default useAdapters;
