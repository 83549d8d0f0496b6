import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';

// Room for the field's hint or error.
const FIELD_MARGIN = 32;

/** Keeps the focused field in view while a KeyboardArea shrinks it, which iOS does not do itself. */
export default function FormScrollView(props: ScrollViewProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);

    function revealFocusedInput(): void {
        const input = TextInput.State.currentlyFocusedInput();
        const viewport = scrollRef.current?.getNativeScrollRef();
        if (!input || !viewport?.contains(input)) return;
        const overflow =
            input.getBoundingClientRect().bottom +
            FIELD_MARGIN -
            viewport.getBoundingClientRect().bottom;
        if (overflow > 0)
            scrollRef.current?.scrollTo({ y: viewport.scrollTop + overflow, animated: false });
    }

    return (
        <ScrollView
            {...props}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedInput}
            onContentSizeChange={revealFocusedInput}
            onFocus={revealFocusedInput}
        />
    );
}
