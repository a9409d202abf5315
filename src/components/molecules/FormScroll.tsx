import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, View } from 'react-native';

interface FormFocus {
  /** The field that was focused last. It stays so while its offers are being tapped. */
  activeId: string | null;
  /** Takes a ref, since a field that focuses itself does so before its frame is attached. */
  activate(id: string, field: RefObject<View | null>): void;
  /** Scrolls the active field back into view after it has grown. */
  reveal(): void;
}

const FocusContext = createContext<FormFocus | null>(null);
const ScrollListeners = createContext<Set<() => void> | null>(null);
const MARGIN = 12;

export function useFormFocus(): FormFocus | null {
  return useContext(FocusContext);
}

/** Calls the listener whenever the column around the caller scrolls. */
export function useFormScrolling(listener: () => void): void {
  const listeners = useContext(ScrollListeners);
  useEffect(() => {
    listeners?.add(listener);
    return () => void listeners?.delete(listener);
  }, [listeners, listener]);
}

interface FormScrollProps extends PropsWithChildren {
  /** It may hold no control, so a keyboard has to reach the column itself to scroll it. */
  forReading?: boolean;
}

/** A scrolling column that keeps the active field and its offers above the keyboard. */
export function FormScroll({ forReading, children }: FormScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const activeField = useRef<RefObject<View | null>>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const [activeId, setActiveId] = useState<string | null>(null);
  const [listeners] = useState(() => new Set<() => void>());

  const reveal = (): void => {
    if (!content.current) return;
    activeField.current?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const shown = viewport.current;
      // A field taller than the viewport shows its end, where the typing goes on.
      const y = Math.max(
        Math.min(shown.top, top - MARGIN),
        top + height + MARGIN - shown.height,
        0,
      );
      if (shown.height > 0 && y !== shown.top) scroller.current?.scrollTo({ y, animated: false });
    });
  };
  const activate = (id: string, field: RefObject<View | null>): void => {
    activeField.current = field;
    setActiveId(id);
    reveal();
  };

  return (
    <FocusContext value={{ activeId, activate, reveal }}>
      <ScrollView
        ref={scroller}
        tabIndex={forReading ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
          listeners.forEach((listener) => listener());
        }}
        onLayout={({ nativeEvent: { layout } }) => {
          const hasShrunk = layout.height < viewport.current.height;
          viewport.current.height = layout.height;
          if (hasShrunk) reveal();
        }}
      >
        <View ref={content} collapsable={false} className="gap-2 px-4 pb-4 pt-2">
          <ScrollListeners value={listeners}>{children}</ScrollListeners>
        </View>
      </ScrollView>
    </FocusContext>
  );
}
