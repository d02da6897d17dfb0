import { createContext } from 'react';

/** False in a container that has no room for its buttons' icons. */
export const ButtonIconContext = createContext(true);
