import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { ChoiceField } from '@/components/molecules/ChoiceField';
import { DateField } from '@/components/molecules/DateField';
import { FieldPair } from '@/components/molecules/FieldPair';
import { PillChoice } from '@/components/molecules/PillRow';
import { useHomeView } from '@/context/useHomeView';
import { useNames } from '@/context/useNames';
import { type Day, PERIODS } from '@/domain/days';
import { archivedLast, byId } from '@/domain/directory';
import type { ChosenFilter } from '@/domain/homeView';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

export interface FilterFieldsProps {
  filter: ChosenFilter;
  onChange: (filter: ChosenFilter) => void;
}

export function ClientFilterFields({ filter, onChange }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clients, projects } = useDirectory();
  const nameOf = useNames();
  const ownProjects = projects.filter(({ clientId }) => clientId === (filter.clientId ?? clientId));
  return (
    <FieldPair>
      <ChoiceField
        label={t('field.clientId')}
        choices={[
          { value: undefined, label: t('home.allClients') },
          ...archivedLast(clients).map(({ id }) => ({ value: id, label: nameOf(id) ?? '' })),
        ]}
        chosen={filter.clientId}
        onChoose={(clientId) => onChange({ ...filter, clientId, projectId: undefined })}
      />
      <ChoiceField
        label={t('field.projectId')}
        choices={[
          { value: undefined, label: t('home.allProjects') },
          ...archivedLast(ownProjects).map(({ id, name, clientId }) => ({
            value: id,
            label: name,
            hint: nameOf(clientId),
          })),
        ]}
        chosen={filter.projectId}
        onChoose={(projectId) =>
          onChange({
            ...filter,
            projectId,
            clientId: byId(projects, projectId)?.clientId ?? filter.clientId,
          })
        }
      />
    </FieldPair>
  );
}

export function DateFilterFields({ filter, onChange }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { from, to } = useHomeView().resolve(filter);
  // Picked in the wrong order, two days still mean the days between them.
  const setRange = (first: Day | undefined, last: Day | undefined): void =>
    onChange({
      ...filter,
      period: undefined,
      ...(first && last && first > last ? { from: last, to: first } : { from: first, to: last }),
    });
  return (
    <>
      <Txt variant="section">{t('home.dates')}</Txt>
      <PillChoice
        label={t('home.dates')}
        choices={[
          { value: null, label: t('home.anyDate') },
          ...PERIODS.map((value) => ({ value, label: t(`common.period.${value}`) })),
        ]}
        chosen={filter.period ?? (from || to ? undefined : null)}
        onChoose={(period) =>
          onChange({ ...filter, period: period ?? undefined, from: undefined, to: undefined })
        }
      />
      <FieldPair>
        <DateField
          dayStyle="numeric"
          label={t('home.fromDate')}
          chosen={from}
          onChoose={(day) => setRange(day, to)}
        />
        <DateField
          dayStyle="numeric"
          label={t('home.toDate')}
          chosen={to}
          onChoose={(day) => setRange(from, day)}
        />
      </FieldPair>
    </>
  );
}
