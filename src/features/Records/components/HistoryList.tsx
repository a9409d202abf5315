import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import type { Correction } from '@/domain/record/history';
import { joined, uniqueBy } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { ChangeLine } from './ChangeLine';

/** Corrections by the reason that covers them, oldest first. */
export function HistoryList({ corrections }: { corrections: readonly Correction[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {uniqueBy(corrections, ({ groupId }) => groupId).map(({ groupId, reason, at }) => (
        <View key={groupId} className="gap-1.5 border-l-2 border-amber pl-3">
          {corrections.map(
            (correction) =>
              correction.groupId === groupId && (
                <ChangeLine key={correction.id} change={correction} />
              ),
          )}
          <Txt variant="control">
            {joined(reason && `${t('editor.reason')}: ${reason}`, format.moment(at))}
          </Txt>
        </View>
      ))}
    </>
  );
}
