import { NavigationContext, useNavigation } from '@react-navigation/native';
import { use, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { GlyphButton } from '../atoms/GlyphButton';
import { Txt } from '../atoms/Txt';
import { AboveKeyboard } from './AboveKeyboard';
import { LayerHost, useHasLayers } from './Layer';

interface PageProps extends PropsWithChildren {
  /** A stroke that starts at a drawing pad's edge must not swipe the screen away. */
  isDrawnOn?: boolean;
}

/** On iOS a swipe from the edge leaves the screen, and would take its open sheet along unasked. */
function SwipeGuard({ isDrawnOn }: PageProps): null {
  // The screens before Home have no navigation.
  const navigation = use(NavigationContext);
  const mustStay = useHasLayers() || isDrawnOn;
  useEffect(() => {
    if (!mustStay) return;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [navigation, mustStay]);
  return null;
}

/** The frame of every screen: the grey page, which ends at the keyboard and hosts its sheets. */
export function Page({ isDrawnOn, children }: PageProps): ReactElement {
  return (
    <LayerHost>
      {process.env.EXPO_OS === 'ios' && <SwipeGuard isDrawnOn={isDrawnOn} />}
      <View className="flex-1 bg-page">
        <AboveKeyboard>{children}</AboveKeyboard>
      </View>
    </LayerHost>
  );
}

interface TopBarProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
}

/** A title with Back on its left, and its children as actions on its right. */
export function TopBar({ title, subtitle, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center bg-white px-1 pb-1" style={{ paddingTop: top + 4 }}>
      <GlyphButton
        repeats
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <View className="flex-1 pl-1">
        <Txt role="heading" variant={subtitle ? 'strong' : 'barTitle'}>
          {title}
        </Txt>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

/** Ends a scrolling screen that has no action bar, so that its last row clears the home bar. */
export function HomeBarGap(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
