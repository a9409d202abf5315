import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { GlyphDisc } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';
import { isTestStore } from '@/platform/billing/billing';
import { useAppDispatch } from '@/store/hooks';
import { buyPro, restorePro, type StoreAnswer } from '@/store/pro';
import { palette } from '@/theme/tokens';

const FEATURES = [
  { name: 'chain', icon: 'counter' },
  { name: 'locks', icon: 'lock-outline' },
  { name: 'corrections', icon: 'format-strikethrough-variant' },
] as const;

interface PaywallProps {
  /** Goes on with what the user had asked for. */
  onUnlocked?: () => unknown;
  onClose: () => void;
}

/** A sheet, so that a half-filled form beneath it is still there afterwards. */
export function Paywall({ onUnlocked, onClose }: PaywallProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, notify } = useFeedback();
  const [status, setStatus] = useState<StoreAnswer | 'waiting' | null>(null);
  const isWaiting = status === 'waiting';

  const ask = async (request: typeof buyPro): Promise<void> => {
    setStatus('waiting');
    const isAnswered = await attempt(async () => {
      const answer = await dispatch(request());
      setStatus(answer);
      if (answer !== 'ok') return;
      onClose();
      notify({ text: t('pro.active'), tone: 'success' });
      onUnlocked?.();
    });
    if (!isAnswered) setStatus(null);
  };

  return (
    <Sheet
      title={t('pro.title')}
      onClose={onClose}
      actions={
        <>
          {isWaiting && (
            <View className="w-full flex-row items-center justify-center gap-3 py-2">
              <ActivityIndicator aria-label={t('pro.waiting')} color={palette.action} />
              <Txt variant="control">{t('pro.waiting')}</Txt>
            </View>
          )}
          {(status === 'unavailable' || status === 'nothingToRestore') && (
            <Callout tone="danger" className="w-full" text={t(`pro.${status}`)} />
          )}
          <PillButton
            kind="plain"
            className="grow"
            label={t('pro.restore')}
            disabled={isWaiting}
            onPress={() => ask(restorePro)}
          />
          <PillButton
            className="grow-[3]"
            label={t('pro.buy')}
            disabled={isWaiting}
            onPress={() => ask(buyPro)}
          />
        </>
      }
    >
      <FormScroll>
        {isTestStore && <Callout text={t('pro.testStore')} />}
        {/* A stop for the Tab key, which could not scroll this text otherwise. */}
        <View role="list" tabIndex={0} className="gap-3">
          {FEATURES.map(({ name, icon }) => (
            <View key={name} role="listitem" className="flex-row items-center gap-3">
              <GlyphDisc name={icon} tone="warning" />
              <View className="flex-1">
                <Txt variant="strong">{t(`pro.features.${name}`)}</Txt>
                <Txt variant="detail">{t(`pro.features.${name}Hint`)}</Txt>
              </View>
            </View>
          ))}
        </View>
        <Txt variant="caption">{t('settings.disclaimer')}</Txt>
      </FormScroll>
    </Sheet>
  );
}
