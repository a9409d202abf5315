import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Txt } from '@/components/atoms/Txt';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { readingTitle } from '@/domain/display/gapText';
import type { LogbookLine } from '@/domain/logbook/logbook';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useRemoveReadingMutation } from '@/store/api/logbook';

/** A reading without a drive. */
export function ReadingRow({
  line,
  isLocked,
}: {
  line: LogbookLine;
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ask, attempt } = useFeedback();
  const [removeReading] = useRemoveReadingMutation();
  const { segment, status, date, readOn = date } = line;
  const [day, reading] = [format.day(readOn, 'weekday'), format.whole(segment.odoEnd ?? 0)];
  const remove = async (): Promise<void> => {
    const question = {
      title: `${t('logbook.reading.remove')}?`,
      message: joined(day, reading),
      tone: 'danger',
    } as const;
    if (await ask(question)) await removeReading(segment.id).unwrap();
  };
  return (
    <Card testID="reading-row" className="flex-row items-center">
      <View className="flex-1 px-4 py-2.5">
        <Txt variant="section">{day}</Txt>
        <Txt variant="strong">{`${readingTitle(line, t)}: ${reading}`}</Txt>
      </View>
      {status === 'noted' && !isLocked && (
        <GlyphButton
          icon="trash-can-outline"
          label={t('logbook.reading.remove')}
          onPress={() => attempt(remove)}
        />
      )}
    </Card>
  );
}
