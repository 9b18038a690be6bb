import { createContext } from "react";

/** True while the form is being saved. A later edit would be lost when the save succeeds. */
export const IsFormLockedContext = createContext(false);
