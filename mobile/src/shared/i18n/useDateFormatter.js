import { createContext, use } from "react";

export const DateFormatterContext = createContext(null);

export function useDateFormatter() {
  return use(DateFormatterContext);
}
