import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { Rise } from '../animations/Rise';
import { GlyphButton } from '../atoms/GlyphButton';
import { Txt } from '../atoms/Txt';
import { AboveKeyboard } from './AboveKeyboard';
import { ActionBar } from './ActionBar';
import { Layer } from './Layer';

const PULL_TO_CLOSE = 60;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => unknown;
  /** The name of the close button. By default it is Done, or Close beside other actions. */
  closeLabel?: string;
  actions?: ReactNode;
  /** Takes the full height, so that a list does not jump while it is being narrowed. */
  tall?: boolean;
}

/** The one bottom sheet. It is shown for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  closeLabel,
  actions,
  tall,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const close = (): void => {
    Keyboard.dismiss();
    void onClose();
  };
  const pullDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onEnd(({ translationY }) => translationY > PULL_TO_CLOSE && close());

  return (
    <Layer label={title} onDismiss={close}>
      <AboveKeyboard>
        <View
          className="flex-1 justify-end"
          style={{ paddingTop: top + 12 }}
          pointerEvents="box-none"
        >
          <Rise by={32} style={{ flexShrink: 1, flexGrow: tall ? 1 : 0 }}>
            <View className="shrink grow overflow-hidden rounded-t-sheet bg-white">
              <GestureDetector gesture={pullDown}>
                <View collapsable={false}>
                  <View className="mt-2 h-1 w-10 self-center rounded-full bg-divider" />
                  <View className="flex-row items-center pl-5 pr-2">
                    <Txt
                      role="heading"
                      variant="title"
                      color="navy"
                      className="flex-1"
                      numberOfLines={2}
                    >
                      {title}
                    </Txt>
                    <GlyphButton
                      icon="close"
                      color="muted"
                      label={closeLabel ?? t(actions ? 'common.close' : 'common.done')}
                      onPress={close}
                    />
                  </View>
                </View>
              </GestureDetector>
              {children}
              {actions ? <ActionBar>{actions}</ActionBar> : <View style={{ height: bottom }} />}
            </View>
          </Rise>
        </View>
      </AboveKeyboard>
    </Layer>
  );
}
