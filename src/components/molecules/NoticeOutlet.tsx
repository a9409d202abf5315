import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedback, useShownFeedback } from '@/context/feedback';
import { useTextScale } from '@/platform/screen/textScale';
import { radii, shadows } from '@/theme/tokens';

import { Rise } from '../animations/Rise';
import { AboveKeyboard } from './AboveKeyboard';
import { Callout } from './Callout';

const ABOVE_ACTION_BAR = 84;
const BRIEF_MS = 3_500;
const LONG_MS = 8_000;

export function NoticeOutlet(): ReactElement {
  const { notice, noticeFloor } = useShownFeedback();
  const { dismissNotice } = useFeedback();
  const { bottom } = useSafeAreaInsets();
  const barGrowth = Math.max(1, useTextScale());
  const expire = useEffectEvent(dismissNotice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(
      () => expire(),
      notice.action || notice.tone === 'danger' ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  const action = notice?.action && {
    label: notice.action.label,
    run: (): unknown => {
      dismissNotice();
      return notice.action?.run();
    },
  };

  return (
    <View className="absolute inset-0" pointerEvents="box-none">
      <AboveKeyboard>
        <View
          className="flex-1 justify-end px-4"
          style={{ paddingBottom: noticeFloor ?? bottom + ABOVE_ACTION_BAR * barGrowth }}
          pointerEvents="box-none"
        >
          {notice && (
            <Rise style={{ borderRadius: radii.field, boxShadow: shadows.raised }}>
              <Callout text={notice.text} tone={notice.tone} action={action} />
            </Rise>
          )}
        </View>
      </AboveKeyboard>
    </View>
  );
}
