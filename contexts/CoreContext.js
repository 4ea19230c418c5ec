// Gives the user interface the wired core and the device's services.
import { createContext, useContext } from 'react';

const CoreContext = createContext(null);
const ServicesContext = createContext(null);

export function CoreProvider({ core, services, children }) {
  return (
    <ServicesContext value={services}>
      <CoreContext value={core}>{children}</CoreContext>
    </ServicesContext>
  );
}

export const useCore = () => useContext(CoreContext);
export const useServices = () => useContext(ServicesContext);
