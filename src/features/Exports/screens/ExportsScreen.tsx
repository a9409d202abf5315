import { type ReactElement, useState } from 'react';

import { Card } from '@/components/atoms/Card';
import { Txt } from '@/components/atoms/Txt';
import { ChoiceField } from '@/components/molecules/ChoiceField';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ToggleRow } from '@/components/molecules/ListRow';
import { Page, TopBar } from '@/components/molecules/Page';
import { PillChoice } from '@/components/molecules/PillRow';
import { useHomeView } from '@/context/useHomeView';
import {
  EXPORT_KINDS,
  type ExportKind,
  hasCustomerCopy,
  hasMonthlyForm,
} from '@/domain/exports/request';
import type { ChosenFilter } from '@/domain/homeView';
import { useTranslation } from '@/i18n';
import { useCoverageQuery } from '@/store/api/exports';

import { BilledChoice } from '../components/BilledChoice';
import { CopyChoices } from '../components/CopyChoices';
import { ExportBar } from '../components/ExportBar';
import { ExportFilters } from '../components/ExportFilters';
import { type FileChoice, FormatChoice } from '../components/FormatChoice';
import { useOwnCopy } from '../hooks/useOwnCopy';
import { useReportChoices } from '../hooks/useReportChoices';

export function ExportsScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHomeView();
  const [kind, setKind] = useState<ExportKind>('project');
  const [file, setFile] = useState<FileChoice>({ fileFormat: 'pdf' });
  const [ownCopy, setOwnCopy] = useOwnCopy();
  // It starts from what Home shows, less the filters that have no field here.
  const [filter, setFilter] = useState<ChosenFilter>({
    ...home.filter,
    type: undefined,
    status: undefined,
    unbilled: undefined,
    unsigned: undefined,
  });
  const [byMonth, setByMonth] = useState(false);
  const [withBilled, setWithBilled] = useState(false);
  const [pickedId, setPickedId] = useState<string>();

  const scope = { kind, filter: home.resolve(filter), withBilled };
  const matches = useCoverageQuery(scope).data;
  const choices = useReportChoices(scope);
  const picked = choices.find(({ value }) => value === pickedId) ?? choices[0];
  const recordId = picked?.value;

  return (
    <Page>
      <TopBar title={t('exports.title')} />
      <FormScroll>
        <Txt variant="section" className="mt-1">
          {t('exports.document')}
        </Txt>
        <PillChoice
          label={t('exports.document')}
          choices={EXPORT_KINDS.map((value) => ({ value, label: t(`exports.kind.${value}`) }))}
          chosen={kind}
          onChoose={setKind}
        />
        <Txt variant="detail">{t(`exports.hint.${kind}`)}</Txt>
        {recordId && (
          <ChoiceField
            label={t('exports.record')}
            choices={choices}
            chosen={recordId}
            onChoose={setPickedId}
          />
        )}
        {recordId && (matches?.count ?? 0) > choices.length && (
          <Txt variant="detail">{t('exports.newestOnly', { count: choices.length })}</Txt>
        )}
        {hasMonthlyForm(scope) && (
          <Card>
            <ToggleRow
              title={t('exports.byMonth')}
              hint={t('exports.byMonthHint')}
              isOn={byMonth}
              onChange={setByMonth}
            />
          </Card>
        )}
        {kind === 'billing' && <BilledChoice scope={scope} onChange={setWithBilled} />}
        <FormatChoice chosen={file} onChoose={setFile} />
        {hasCustomerCopy(scope) && (
          <CopyChoices
            clientId={picked ? picked.clientId : filter.clientId}
            ownCopy={ownCopy}
            onOwnCopyChange={setOwnCopy}
          />
        )}
        <Txt variant="section">{t('home.filter')}</Txt>
        <ExportFilters filter={filter} onChange={setFilter} />
      </FormScroll>
      <ExportBar
        request={{
          ...scope,
          ...file,
          recordId,
          ownCopy,
          byMonth: byMonth && hasMonthlyForm(scope),
        }}
        matches={matches}
      />
    </Page>
  );
}
