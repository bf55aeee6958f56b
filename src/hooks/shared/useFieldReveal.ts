import { createContext, useCallback, useRef } from 'react';
import type {
  HostInstance,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  View,
} from 'react-native';
import { SPACING } from '../../theme/metrics';

/** With `isPinnedToTop`, the field goes to the top, which leaves room for results below it. */
type RevealRequest = { view: HostInstance | null; isPinnedToTop: boolean };

/** Keeps a field in view until the returned function is called. */
export const RevealFieldContext = createContext<(field: RevealRequest) => () => void>(
  () => () => {},
);

/**
 * Scrolls the revealed field into view, and again when the keyboard shrinks the viewport.
 * Attach `contentRef` to a view at the top of the scrolling content, and `scrollProps` to the scroller.
 */
export function useFieldReveal(scrollToOffset: (offset: number) => void) {
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<RevealRequest | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    const field = fieldRef.current;
    field?.view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = field.isPinnedToTop ? top : top + height + SPACING.lg - viewport.height;
      const offset = Math.min(top, Math.max(minOffset, viewport.offset));
      if (viewport.height > 0 && offset !== viewport.offset) {
        scrollToOffset(offset);
      }
    });
  }, [scrollToOffset]);

  const revealField = useCallback(
    (field: RevealRequest) => {
      fieldRef.current = field;
      scrollToField();
      return () => {
        if (fieldRef.current === field) {
          fieldRef.current = null;
        }
      };
    },
    [scrollToField],
  );

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled' as const,
    scrollEventThrottle: 50,
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event: LayoutChangeEvent) {
      viewportRef.current.height = event.nativeEvent.layout.height;
      scrollToField();
    },
  };

  return { contentRef, revealField, scrollProps };
}
