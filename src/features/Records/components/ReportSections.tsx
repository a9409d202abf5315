import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { AmountRow } from '@/components/molecules/AmountRow';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { hoursByKind } from '@/domain/record/hoursKinds';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import { isBlank, joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { useRowText } from '../hooks/useRowText';
import { HoursFigure, KindSums } from './HoursFigure';

export interface SectionProps {
  record: JobRecord;
}

interface ReportCardProps extends PropsWithChildren {
  title: string;
  total?: { text: string; testID: string };
  /** Stands in for `total`, where that is hours. */
  minutes?: number;
}

export function ReportCard({ title, total, minutes, children }: ReportCardProps): ReactElement {
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt role="heading" variant="section">
          {title}
        </Txt>
        {minutes !== undefined && (
          <HoursFigure testID="net-hours" variant="total" minutes={minutes} />
        )}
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
  const references = joined(
    record.reportNumber && `${t('exports.column.number')} ${record.reportNumber}`,
    useRowText().references(record),
  );
  return (
    <Card className="gap-0.5 p-4">
      <Txt role="heading" variant="title" className={record.voidedAt ? 'line-through' : ''}>
        {nameOf(record.clientId) ?? t('common.noClient')}
      </Txt>
      <Txt color="heading">{joined(nameOf(record.projectId), format.day(record.date))}</Txt>
      {references !== '' && (
        <Txt variant="detail" selectable>
          {references}
        </Txt>
      )}
      {children}
    </Card>
  );
}

export function WorkSection({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useRowText();
  if (record.times.length === 0 && isBlank(record.workText)) return null;
  return (
    <ReportCard title={t('editor.section.work')} minutes={recordTotals(record).minutes}>
      <KindSums sums={hoursByKind([record])} />
      {text.times(record).map(({ id, ...line }) => (
        <AmountRow key={id} {...line} />
      ))}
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
