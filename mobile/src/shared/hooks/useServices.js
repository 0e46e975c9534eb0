import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** Returns the services that `createServices` built for this app instance. */
export function useServices() {
  return use(ServicesContext);
}
