import { createContext, useContext } from "react";

/** The `services` prop of `App`, together with the open `database`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
