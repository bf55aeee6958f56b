import { useCallback, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RevealFieldContext, useFieldReveal } from '../../hooks/shared/useFieldReveal';
import { SPACING } from '../../theme/metrics';
import { useScreenContentStyle } from './Screen';

/** A screen's scrolling content. It keeps the focused field in view when the keyboard opens. */
export function ScreenScroll({ children }: { children: ReactNode }) {
  const contentStyle = useScreenContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToOffset = useCallback((y: number) => scrollRef.current?.scrollTo({ y }), []);
  const { contentRef, revealField, scrollProps } = useFieldReveal(scrollToOffset);
  return (
    <ScrollView ref={scrollRef} {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={[contentStyle, styles.content]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
