// Tells the screens beneath the lock that they are covered.
import { createContext, useContext } from 'react';

export const CoverContext = createContext(false);

export const useIsCovered = () => useContext(CoverContext);
