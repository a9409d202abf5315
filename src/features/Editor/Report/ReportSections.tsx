import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { dayOf } from '@/domain/moments';
import { netMinutes } from '@/domain/record/time';
import { recordTotals } from '@/domain/record/totals';
import { REFERENCES, type JobRecord } from '@/domain/record/types';
import { isBlank, joined } from '@/domain/text';
import { useNames } from '@/features/Clients/hooks/useNames';

import { AmountRow } from '../components/AmountRow';
import { useRowText } from '../hooks/useRowText';

export interface SectionProps {
  record: JobRecord;
}

interface ReportCardProps extends PropsWithChildren {
  title: string;
  total?: { text: string; testID: string };
}

export function ReportCard({ title, total, children }: ReportCardProps): ReactElement {
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt role="heading" variant="section">
          {title}
        </Txt>
        {total && (
          <Txt testID={total.testID} variant="total">
            {total.text}
          </Txt>
        )}
      </View>
      {children}
    </Card>
  );
}

/** Client, project, date and references. Its children stand beneath them. */
export function JobHeading({ record, children }: PropsWithChildren<SectionProps>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const references = REFERENCES.filter((name) => !isBlank(record[name])).map(
    (name) => `${t(`field.${name}`)} ${record[name]}`,
  );
  return (
    <Card className="gap-0.5 p-4">
      <Txt role="heading" variant="title" className={record.voidedAt ? 'line-through' : ''}>
        {nameOf(record.clientId) ?? t('common.noClient')}
      </Txt>
      <Txt color="heading">{joined(nameOf(record.projectId), format.day(record.date))}</Txt>
      {references.length > 0 && (
        <Txt variant="detail" selectable>
          {joined(...references)}
        </Txt>
      )}
      {children}
    </Card>
  );
}

export function WorkSection({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (record.times.length === 0 && isBlank(record.workText)) return null;
  return (
    <ReportCard
      title={t('editor.section.work')}
      total={{ testID: 'net-hours', text: format.hours(recordTotals(record).minutes) }}
    >
      {record.times.map((entry) => {
        const { id, start, end, breakMin } = entry;
        if (!start || !end) return null;
        return (
          <AmountRow
            key={id}
            title={`${format.time(start)}–${format.time(end)}`}
            detail={joined(
              !!breakMin && t('work.breakOf', { minutes: breakMin }),
              dayOf(end) !== record.date &&
                t('work.endsOn', { day: format.day(dayOf(end), 'weekday') }),
              start.offset !== end.offset && t('work.clocksChanged'),
            )}
            amount={
              record.times.length > 1 ? format.hours(netMinutes(record, entry) ?? 0) : undefined
            }
          />
        );
      })}
      {!isBlank(record.workText) && (
        <Txt color="heading" selectable>
          {record.workText}
        </Txt>
      )}
    </ReportCard>
  );
}

export function MaterialsSection({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  if (record.materials.length === 0) return null;
  const total = format.money(recordTotals(record).materials, record.currency);
  return (
    <ReportCard
      title={t('editor.section.materials')}
      total={{ testID: 'materials-total', text: total }}
    >
      {record.materials.map((material) => (
        <AmountRow key={material.id} {...text.material(material, record.currency)} />
      ))}
    </ReportCard>
  );
}
