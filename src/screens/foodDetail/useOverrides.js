import { useApp } from "../../store/StoreProvider.js";

/** One food's overrides by profile id, or undefined. */
export default function useOverrides(food) {
  return useApp((state) => state.marks.overrides.get(food.id));
}
