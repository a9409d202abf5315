import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useShownFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';

import { Rise } from '../animations/Rise';
import { GlyphDisc, TONE_GLYPHS } from '../atoms/Glyph';
import { PillButton } from '../atoms/PillButton';
import { Txt } from '../atoms/Txt';
import { DialogArea } from './DialogArea';
import { Layer } from './Layer';

export function QuestionOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useShownFeedback();
  if (!question) return null;
  const {
    title,
    message,
    tone = 'warning',
    confirmLabel,
    cancelLabel,
    alternative,
    answer,
  } = question;

  return (
    <Layer label={title} onDismiss={() => answer(false)}>
      <DialogArea>
        <Rise style={{ flexShrink: 1 }}>
          <View className="shrink overflow-hidden rounded-pill bg-white">
            {/* The answers stay in view, and a long message scrolls, by keyboard too. */}
            <ScrollView tabIndex={0} contentContainerClassName="items-center gap-2 px-5 pb-2 pt-5">
              <GlyphDisc name={TONE_GLYPHS[tone]} tone={tone} size={60} />
              <Txt role="heading" variant="title" className="text-center">
                {title}
              </Txt>
              <Txt color="heading" className="text-center">
                {message}
              </Txt>
            </ScrollView>
            <View className="flex-row flex-wrap gap-2 px-5 pb-5 pt-3">
              {alternative && (
                <PillButton
                  kind="soft"
                  className="w-full"
                  label={alternative.label}
                  onPress={() => {
                    answer(false);
                    return alternative.run();
                  }}
                />
              )}
              <PillButton
                kind="outline"
                className="grow"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <PillButton
                kind={tone === 'danger' ? 'danger' : 'main'}
                className="grow"
                label={confirmLabel ?? t('common.confirm')}
                onPress={() => answer(true)}
              />
            </View>
          </View>
        </Rise>
      </DialogArea>
    </Layer>
  );
}
