import { type ReactElement, useEffect, useState } from 'react';

import { useFeedback, useShownFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';
import { outbox } from '@/platform/sharing/outbox';
import { errorLogText, shareErrorLog } from '@/store/errorLog';

import { PillButton } from '../atoms/PillButton';
import { Txt } from '../atoms/Txt';
import { FormScroll } from './FormScroll';
import { Sheet } from './Sheet';

function ErrorLogSheet(): ReactElement {
  const { t } = useTranslation();
  const { attempt, showErrorLog } = useFeedback();
  const [text, setText] = useState<string | null>(null);
  useEffect(() => void errorLogText().then(setText), []);

  return (
    <Sheet
      title={t('errors.title')}
      onClose={() => showErrorLog(false)}
      actions={
        !!text && (
          <PillButton
            className="grow"
            label={t(outbox.downloads ? 'errors.download' : 'errors.share')}
            onPress={() => attempt(() => shareErrorLog(text))}
          />
        )
      }
    >
      <FormScroll forReading>
        <Txt color="heading">{t(text === '' ? 'errors.empty' : 'errors.help')}</Txt>
        <Txt variant="caption" selectable>
          {text}
        </Txt>
      </FormScroll>
    </Sheet>
  );
}

/** It lies outside the store and the screens, so it opens when either has failed. */
export function ErrorLogOutlet(): ReactElement | null {
  return useShownFeedback().isLogShown ? <ErrorLogSheet /> : null;
}

export function ErrorLogButton(): ReactElement {
  const { t } = useTranslation();
  const { showErrorLog } = useFeedback();
  return <PillButton kind="plain" label={t('errors.details')} onPress={() => showErrorLog()} />;
}
