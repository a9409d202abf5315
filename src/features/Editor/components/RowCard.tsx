import type { ComponentProps, ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { Tappable } from '@/components/atoms/Tappable';
import { AmountRow } from '@/components/molecules/AmountRow';

import { useEditor } from '../hooks/editorContext';
import type { RowPlace } from './RowFields';
import { RowProblem } from './RowProblem';

/** A material or expense on its tab. Tapping it opens its sheet. */
export function RowCard({
  section,
  rowId,
  ...line
}: RowPlace & ComponentProps<typeof AmountRow>): ReactElement {
  const { goTo } = useEditor();
  return (
    <Card>
      <Tappable
        className="min-h-field justify-center px-4 py-2"
        onPress={() => goTo({ section, rowId })}
      >
        <AmountRow {...line}>
          <RowProblem rowId={rowId} />
        </AmountRow>
      </Tappable>
    </Card>
  );
}
