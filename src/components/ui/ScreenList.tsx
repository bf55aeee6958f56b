import { useCallback, useRef } from 'react';
import type { ReactNode, RefObject } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FlatListProps } from 'react-native';
import { RevealFieldContext, useFieldReveal } from '../../hooks/shared/useFieldReveal';
import { SPACING } from '../../theme/metrics';
import { useScreenContentStyle } from './Screen';

type ScreenListProps<Entry> = Omit<FlatListProps<Entry>, 'ListHeaderComponent'> & {
  ref?: RefObject<FlatList<Entry> | null>;
  /** Cards and fields above the rows, spaced and kept clear of the keyboard as in `ScreenScroll`. */
  header?: ReactNode;
  /** A `FlatList` prop that its TypeScript types omit: with a stable `renderItem`, unchanged cells are skipped. */
  strictMode?: boolean;
};

/** A screen's virtualised list. It mounts about five screens of rows, however long it is. */
export function ScreenList<Entry>({ ref, header, ...props }: ScreenListProps<Entry>) {
  const ownRef = useRef<FlatList<Entry>>(null);
  const listRef = ref ?? ownRef;
  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset }),
    [listRef],
  );
  const { contentRef, revealField, scrollProps } = useFieldReveal(scrollToOffset);
  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={useScreenContentStyle()}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      // Clipping detaches a header's focused text field on Android.
      removeClippedSubviews={false}
      ListHeaderComponent={
        header ? (
          <View ref={contentRef} collapsable={false} style={styles.header}>
            <RevealFieldContext value={revealField}>{header}</RevealFieldContext>
          </View>
        ) : null
      }
      {...scrollProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
