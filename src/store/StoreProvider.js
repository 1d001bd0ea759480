import { createContext, useContext, useState } from "react";
import { createStore, useStore } from "zustand";
import { backupSlice } from "./backupSlice.js";
import { feedbackSlice } from "./feedbackSlice.js";
import { outsideSlice } from "./outsideSlice.js";
import { ownFoodsSlice } from "./ownFoodsSlice.js";
import { personalSlice } from "./personalSlice.js";
import { referenceSlice } from "./referenceSlice.js";
import { startupSlice } from "./startupSlice.js";

const SLICES = [
  startupSlice,
  feedbackSlice,
  referenceSlice,
  personalSlice,
  ownFoodsSlice,
  backupSlice,
  outsideSlice,
];

const StoreContext = createContext(null);

export const createAppStore = (services) =>
  createStore((set, get) => Object.assign({}, ...SLICES.map((slice) => slice(set, get, services))));

export default function StoreProvider({ services, children }) {
  const [store] = useState(() => createAppStore(services));
  return <StoreContext.Provider value={store}>{children}</StoreContext.Provider>;
}

export const useApp = (selector) => useStore(useContext(StoreContext), selector);

/** Actions never change, so reading them needs no subscription. Read state with useApp. */
export const useActions = () => useContext(StoreContext).getInitialState();
