import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { AmountRow } from '@/components/molecules/AmountRow';
import { FormScroll } from '@/components/molecules/FormScroll';
import { HomeBarGap } from '@/components/molecules/Page';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { photosOf } from '@/domain/record/rows';
import { signState } from '@/domain/record/signing';
import { recordTotals } from '@/domain/record/totals';
import type { Attachment } from '@/domain/record/types';
import { BilledNote } from '@/features/Exports/components/BilledNote';
import { ImageViewer } from '@/features/Images/components/ImageViewer';
import { ImageTile, TileGrid } from '@/features/Images/components/Tiles';
import { HistoryList } from '@/features/Records/components/HistoryList';
import { StateBadges } from '@/features/Records/components/recordLook';
import {
  JobHeading,
  MaterialsSection,
  ReportCard,
  type SectionProps,
  WorkSection,
} from '@/features/Records/components/ReportSections';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
import { useHistoryQuery, useIsCorrectedQuery } from '@/store/api/records';

import { ClassParts } from '../components/ClassParts';
import { LockedBadge } from '../components/LockedBadge';
import { NextStopButton } from '../components/NextStopButton';
import { EntryWarnings } from '../Tabs/Work/EntryNotes';
import { NextFreeDay } from './NextFreeDay';
import { SignatureBlock } from './SignatureBlock';
import { SignOffer } from './SignOffer';

function Gallery({ images }: { images: { image: Attachment; label: string }[] }): ReactElement {
  const [index, setIndex] = useState(-1);
  const open = images[index];
  return (
    <TileGrid>
      {images.map((item, place) => (
        <ImageTile key={item.image.id} {...item} onPress={() => setIndex(place)} />
      ))}
      {open && (
        <ImageViewer
          image={open.image}
          title={open.label}
          series={{ index, count: images.length, show: setIndex }}
          onClose={() => setIndex(-1)}
        >
          {open.image.caption !== '' && <Txt>{open.image.caption}</Txt>}
        </ImageViewer>
      )}
    </TileGrid>
  );
}

function TripSection({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  if (record.segments.length === 0) return null;
  return (
    <ReportCard
      title={t('editor.section.trip')}
      total={{ testID: 'distance-total', text: format.distanceSum(recordTotals(record).distance) }}
    >
      <ClassParts segments={record.segments} />
      {record.segments.map((segment) => (
        <AmountRow key={segment.id} {...text.segment(segment)}>
          <LockedBadge date={record.date} segment={segment} />
        </AmountRow>
      ))}
    </ReportCard>
  );
}

function ExpensesSection({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  if (record.expenses.length === 0) return null;
  const { expenses, vat } = recordTotals(record);
  const receipts = record.expenses.flatMap(({ receiptId, category }) => {
    const image = byId(record.attachments, receiptId);
    return image ? { image: { ...image, caption: category }, label: t('field.receipt') } : [];
  });
  return (
    <ReportCard
      title={t('editor.section.expenses')}
      total={{ testID: 'expenses-total', text: format.money(expenses, record.currency) }}
    >
      {record.expenses.map((expense) => (
        <AmountRow key={expense.id} {...text.expense(expense, record.currency)} />
      ))}
      <Txt variant="detail" className="text-right">
        {t('money.vatContained')}{' '}
        <Txt testID="vat-total" variant="smallFigure">
          {format.money(vat, record.currency)}
        </Txt>
      </Txt>
      {receipts.length > 0 && <Gallery images={receipts} />}
    </ReportCard>
  );
}

/** A final record, read as a report. */
export function RecordReport({ record }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const history = useHistoryQuery(record.id).data ?? [];
  const photos = photosOf(record).map((image, index) => ({
    image,
    label: t('media.photo', { number: index + 1 }),
  }));
  const { data: isCorrected = false } = useIsCorrectedQuery(record.id);

  return (
    <FormScroll forReading>
      <NextFreeDay record={record} />
      <JobHeading record={record}>
        <View className="mt-1.5 flex-row flex-wrap gap-1">
          <StateBadges
            status={record.status}
            signState={signState(record)}
            isCorrected={isCorrected}
            isVoided={record.voidedAt !== null}
          />
        </View>
        <SignOffer record={record} />
      </JobHeading>
      <TripSection record={record} />
      <WorkSection record={record} />
      {record.voidedAt === null &&
        record.times.map((entry) => <EntryWarnings key={entry.id} record={record} entry={entry} />)}
      <MaterialsSection record={record} />
      <ExpensesSection record={record} />
      {photos.length > 0 && (
        <ReportCard title={t('editor.section.photos')}>
          <Gallery images={photos} />
        </ReportCard>
      )}
      {record.signature && (
        <ReportCard title={t('editor.section.signature')}>
          <SignatureBlock record={record} />
        </ReportCard>
      )}
      <BilledNote recordId={record.id} />
      <NextStopButton record={record} />
      {history.length > 0 && (
        <ReportCard title={t('history.title')}>
          <HistoryList corrections={history} />
        </ReportCard>
      )}
      {record.voidedAt !== null && <HomeBarGap />}
    </FormScroll>
  );
}
