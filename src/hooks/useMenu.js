import { createContext, useContext } from 'react';

export const MenuContext = createContext([]);

/**
 * The screens with a `menu` that this person may open, as `{name, title, icon, useCount?}`. They stand in a desk's side
 * navigation, and open from Tasks on a phone.
 */
export const useMenu = () => useContext(MenuContext);
