import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { withType } from '@/domain/record/retyping';
import type { RecordType } from '@/domain/record/types';
import { TYPE_GLYPHS } from '@/features/Records/components/recordLook';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../hooks/editorContext';

interface TypeChangeRowProps {
  to: RecordType;
  onChanged?: () => void;
}

export function TypeChangeRow({ to, onChanged }: TypeChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { type } = useRecord();
  const { edit, goTo } = useEditor();
  const change = async (): Promise<void> => {
    if (!(await edit((record) => withType(record, to)))) return;
    onChanged?.();
    goTo({ section: to !== 'combined' ? to : type === 'trip' ? 'work' : 'trip' });
  };
  return (
    <ListRow
      icon={TYPE_GLYPHS[to]}
      title={t(`editor.make.${to}`)}
      hint={t(`editor.makeHint.${to}`)}
      onPress={change}
    />
  );
}
