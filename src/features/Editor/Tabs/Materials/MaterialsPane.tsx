import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { byId } from '@/domain/directory';
import { blankMaterial } from '@/domain/record/blankRows';
import { addRow } from '@/domain/record/rows';
import { withSuggestedPrice } from '@/domain/suggestions/marking';
import { useTranslation } from '@/i18n';

import { AfterPaint } from '../../components/AfterPaint';
import { useRecord, useTarget } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { useAddRow } from '../../hooks/useRowActions';
import { KnownMaterials } from './KnownMaterials';
import { MaterialRows } from './MaterialRows';
import { MaterialSheet } from './MaterialSheet';

function NoMaterials(): ReactElement | null {
  const { t } = useTranslation();
  if (useRecord().materials.length + useHabits().materials.length > 0) return null;
  return (
    <EmptyState
      icon="package-variant-closed"
      title={t('money.noMaterials')}
      help={t('money.noMaterialsHelp')}
    />
  );
}

export function useAddMaterial(): () => Promise<void> {
  const add = useAddRow('materials');
  return () =>
    add(
      (record, id) => withSuggestedPrice(addRow(record, 'materials', blankMaterial(id)), id),
      'name',
    );
}

export function AddMaterialButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton kind="soft" icon="plus" label={t('money.addMaterial')} onPress={useAddMaterial()} />
  );
}

/** The sheet of the row that the scope's target names. */
export function OpenMaterial(): ReactElement | null {
  const open = byId(useRecord().materials, useTarget().rowId);
  return open ? <MaterialSheet key={open.id} id={open.id} /> : null;
}

export function MaterialsPane(): ReactElement {
  return (
    <FormScroll>
      <AfterPaint>
        <NoMaterials />
        <KnownMaterials />
        <MaterialRows />
        <AddMaterialButton />
      </AfterPaint>
      <OpenMaterial />
    </FormScroll>
  );
}
