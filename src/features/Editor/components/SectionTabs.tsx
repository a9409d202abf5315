import { memo, type ReactElement } from 'react';

import { PillTabs } from '@/components/molecules/PillTabs';
import { photosOf } from '@/domain/record/rows';
import { type Section, SECTIONS } from '@/domain/record/sections';
import { type SignState, signState } from '@/domain/record/signing';
import type { RecordType } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

import { useEditor, useProblems, useRecord, useTarget } from '../hooks/editorContext';

const CountedTabs = memo(function CountedTabs({
  type,
  signing,
  ...counts
}: { type: RecordType; signing: SignState } & Record<Section, number>): ReactElement {
  const { t } = useTranslation();
  const { goTo } = useEditor();
  const problems = useProblems();
  const tabs = SECTIONS[type].map((key) => ({
    key,
    label: t(`editor.section.${key}`),
    count: counts[key],
    isDone: key === 'signature' && signing === 'signed',
    warning: key === 'signature' && signing === 'changed' ? t('common.badge.changed') : undefined,
    hasProblem: problems.some(({ section }) => section === key),
  }));
  return (
    <PillTabs tabs={tabs} active={useTarget().section} onSelect={(section) => goTo({ section })} />
  );
});

export function SectionTabs(): ReactElement {
  const record = useRecord();
  return (
    <CountedTabs
      type={record.type}
      header={0}
      trip={record.segments.length}
      work={record.times.length}
      materials={record.materials.length}
      expenses={record.expenses.length}
      photos={photosOf(record).length}
      signature={0}
      signing={signState(record)}
    />
  );
}
