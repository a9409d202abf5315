import {
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useFeedback } from '@/context/feedback';
import { requiredContext } from '@/context/requiredContext';
import { takeKeys } from '@/platform/screen/overlay';

import { LayerWrap } from './layerWrap';

interface LayerStack {
  ids: string[];
  setIds: Dispatch<SetStateAction<string[]>>;
}

const [StackContext, useLayerStack] = requiredContext<LayerStack>('A layer host');

/** Keeps what lies beneath an overlay away from screen readers and the Tab key. */
export function Covered({ when, ...props }: ViewProps & { when: boolean }): ReactElement {
  const inert = when ? { inert: true } : {};
  return <View collapsable={false} className="flex-1" aria-hidden={when} {...inert} {...props} />;
}

/**
 * Where sheets and dialogs are drawn. They are ordinary views and no native modals, so they stack
 * freely, share the screen's keyboard handling, and lie beneath the app lock.
 */
export function LayerHost({ children }: PropsWithChildren): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <StackContext value={{ ids, setIds }}>
      <Portal.Host>
        <Covered when={ids.length > 0}>{children}</Covered>
      </Portal.Host>
    </StackContext>
  );
}

export const useHasLayers = (): boolean => useLayerStack().ids.length > 0;

interface LayerProps extends PropsWithChildren {
  label: string;
  onDismiss: () => unknown;
}

/** Shows its children over a scrim. Context from between it and its host needs `LayerWrap`. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  const id = useId();
  const { ids, setIds } = useLayerStack();
  const wrap = use(LayerWrap);
  const dismiss = useEffectEvent(onDismiss);
  const { dismissNotice } = useFeedback();

  // The last step's notice would lie on top of this one's text.
  useLayoutEffect(() => dismissNotice({ unlessTrouble: true }), [dismissNotice]);

  useLayoutEffect(() => {
    setIds((others) => [...others, id]);
    const release = takeKeys(() => void dismiss());
    return () => {
      release();
      setIds((all) => all.filter((other) => other !== id));
    };
  }, [id, setIds]);

  return (
    <Portal>
      <Covered when={ids.includes(id) && ids.at(-1) !== id} role="dialog" aria-label={label}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={() => void onDismiss()}
        />
        {wrap(children)}
      </Covered>
    </Portal>
  );
}
