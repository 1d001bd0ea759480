import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef } from "react";
import { Keyboard } from "react-native";
import useBottomClearance from "./useBottomClearance.js";

// Otherwise the list would follow a row that a search has moved, and open halfway down the results.
const STAY_PUT = { disabled: true };

// In points. Enough for the fastest fling to survive a few dropped frames.
const DRAW_AHEAD = 600;

const keyOf = ({ id }) => String(id);

/** Goes back to the top whenever `filterKey` changes. */
export default function LongList({ filterKey, ...rest }) {
  const list = useRef(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(list);
  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={list}
      keyExtractor={keyOf}
      drawDistance={DRAW_AHEAD}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={useMemo(() => ({ paddingBottom }), [paddingBottom])}
      {...rest}
    />
  );
}
