import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room for the hint or error below the field.
const MARGIN = 40;

/** Returns ScrollView props that bring the focused field above the keyboard, which iOS does not do itself. */
export function useFocusedFieldScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top, _width, height) => {
            const offset = top + height + MARGIN - viewportRef.current.height;
            if (offset > viewportRef.current.offset)
              scrollViewRef.current.scrollTo({ y: offset });
          },
        );
      });
      return () => subscription.remove();
    }, []),
  );

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
