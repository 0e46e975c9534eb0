import { createContext } from "react";

/** `{ isOverlayOpen, registerOverlay }`, provided by OverlayHost. */
export const OverlayContext = createContext(null);
