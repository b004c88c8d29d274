import { createContext } from 'react';

/**
 * True below a gate that keeps its content mounted but hidden. A sheet renders outside its parent's
 * view tree, so it reads this to hide together with the parent.
 */
export const ConcealmentContext = createContext(false);
