import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { clockOf } from '@/domain/moments';
import { moveTimerStart, type TimedEntry } from '@/domain/record/timer';
import { useTranslation } from '@/i18n';

import { useEditor } from '../../hooks/editorContext';

/** For a timer that was started some time into the work. */
export function ChangeStartButton({ entry }: { entry: TimedEntry }): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PillButton
        kind="soft"
        className="grow"
        icon="clock-edit-outline"
        label={t('work.changeStart')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ClockPicker
          title={t('field.start')}
          initial={clockOf(entry.start)}
          onChoose={(minutes) =>
            edit((draft, clock) => moveTimerStart(draft, minutes, clock.now(), clock.zone))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
