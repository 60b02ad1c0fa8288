import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** What the entry point handed to `App`: `{ vault, storage, files, crashReporter, apiUrl }`. */
export const useDevice = () => useContext(DeviceContext);
