import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Sheet } from '@/components/molecules/Sheet';
import { useRecord } from '@/features/Editor/hooks/editorContext';
import { useRecordImages } from '@/features/Editor/hooks/useRecordImages';
import { OpenExpense } from '@/features/Editor/Tabs/Expenses/ExpensesPane';
import { useAddExpense } from '@/features/Editor/Tabs/Expenses/useAddExpense';
import { KnownMaterials } from '@/features/Editor/Tabs/Materials/KnownMaterials';
import { MaterialRows } from '@/features/Editor/Tabs/Materials/MaterialRows';
import {
  AddMaterialButton,
  OpenMaterial,
  useAddMaterial,
} from '@/features/Editor/Tabs/Materials/MaterialsPane';
import { ImageSourceSheet } from '@/features/Images/components/ImageSourceSheet';
import { useTranslation } from '@/i18n';
import { useHabitsQuery } from '@/store/api/memory';

import { DockTool } from './DockTool';
import { StopScope } from './StopScope';

const TOOLS = {
  photo: { icon: 'camera-plus-outline', name: 'media.addPhoto' },
  material: { icon: 'package-variant-closed-plus', name: 'money.addMaterial' },
  receipt: { icon: 'receipt-text-plus-outline', name: 'money.addExpense' },
} as const;

/** A new object for each tap, so that the same tool can be opened again. */
type Request = { tool: keyof typeof TOOLS } | null;

function ToolSheets({
  request,
  onRequest,
}: {
  request: Request;
  onRequest: (request: Request) => void;
}): ReactElement {
  const { t } = useTranslation();
  const picker = useRecordImages();
  const addExpense = useAddExpense();
  const addMaterial = useAddMaterial();
  const { id, materials } = useRecord();
  const habits = useHabitsQuery(id).data;
  // With nothing to offer or to list, the form itself comes first.
  const isBare = !!habits && habits.materials.length + materials.length === 0;
  const begin = useEffectEvent(() => {
    if (request?.tool === 'receipt') void addExpense();
    if (request?.tool !== 'material' || !isBare) return;
    onRequest(null);
    void addMaterial();
  });
  const hasHabits = !!habits;
  useEffect(() => {
    if (hasHabits) begin();
  }, [request, hasHabits]);

  return (
    <>
      {request?.tool === 'photo' && (
        <ImageSourceSheet
          title={t('media.addPhoto')}
          picker={picker}
          onOpenChange={(isOpen) => onRequest(isOpen ? { tool: 'photo' } : null)}
        />
      )}
      {request?.tool === 'material' && hasHabits && !isBare && (
        <Sheet
          tall
          title={t('editor.section.materials')}
          onClose={() => onRequest(null)}
          actions={
            <PillButton className="grow" label={t('common.done')} onPress={() => onRequest(null)} />
          }
        >
          <FormScroll>
            <KnownMaterials />
            <MaterialRows />
            <AddMaterialButton />
          </FormScroll>
        </Sheet>
      )}
      <OpenMaterial />
      <OpenExpense />
    </>
  );
}

/** Adds to the running job without leaving Home. */
export function JobTools({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  // Undefined until the first tap, so that Home holds and reads nothing for the job before.
  const [request, setRequest] = useState<Request | undefined>();
  if (!useIsFocused() && request !== undefined) setRequest(undefined);

  return (
    <>
      {(Object.keys(TOOLS) as (keyof typeof TOOLS)[]).map((tool) => (
        <DockTool
          key={tool}
          icon={TOOLS[tool].icon}
          label={t(`tour.tool.${tool}`)}
          name={t(TOOLS[tool].name)}
          onPress={() => setRequest({ tool })}
        />
      ))}
      {request !== undefined && (
        <StopScope id={id}>
          <ToolSheets request={request} onRequest={setRequest} />
        </StopScope>
      )}
    </>
  );
}
