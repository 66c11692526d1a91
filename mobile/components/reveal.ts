// Brings a part of a page into view.
import { createContext, type RefObject, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Enough to show a heading and its first card. */
const SHOWN_HEIGHT = 190;

/** Scrolls down, if that is needed to see the top of this view. */
export const Reveal = createContext<(view: View) => void>(() => undefined);

export function useReveal(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>
): { reveal(view: View): void; scrollProps: ScrollViewProps } {
  const viewport = useRef({ top: 0, height: 0 });
  return useMemo(
    () => ({
      scrollProps: {
        scrollEventThrottle: 100,
        onLayout: ({ nativeEvent }) =>
          (viewport.current.height = nativeEvent.layout.height),
        onScroll: ({ nativeEvent }) =>
          (viewport.current.top = nativeEvent.contentOffset.y),
      },
      reveal(view) {
        if (content.current) {
          view.measureLayout(content.current, (_left, top) => {
            const y = top + SHOWN_HEIGHT - viewport.current.height;
            if (y > viewport.current.top) {
              scroller.current?.scrollTo({ y });
            }
          });
        }
      },
    }),
    [scroller, content]
  );
}
