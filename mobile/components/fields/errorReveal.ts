// Brings a form's first error into view, which a picker cannot do by focus.
import {
  createContext,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { ScrollView, View } from 'react-native';

/** Room for the field and its label, above the error. */
const FIELD_ROOM = 170;

/** The error messages that are showing on the page. */
export const ErrorViews = createContext(new Set<View>());

interface ErrorReveal {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  errors: Set<View>;
}

export function useErrorReveal(attempt?: string): ErrorReveal {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [errors] = useState(() => new Set<View>());
  useEffect(() => {
    const page = content.current;
    let first = Infinity;
    if (attempt && page) {
      for (const error of errors) {
        error.measureLayout(page, (_left, top) => {
          first = Math.min(first, top);
          scroller.current?.scrollTo({ y: Math.max(0, first - FIELD_ROOM) });
        });
      }
    }
  }, [attempt, errors]);
  return { scroller, content, errors };
}
