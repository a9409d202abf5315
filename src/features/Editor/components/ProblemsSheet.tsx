import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/molecules/Sheet';
import type { Problem } from '@/domain/record/problems';
import { otherTypeFor } from '@/domain/record/retyping';

import { useEditor, useRecord } from '../hooks/editorContext';
import { useProblemText } from '../hooks/useProblemText';
import { TypeChangeRow } from './TypeChangeRow';

interface ProblemsSheetProps {
  title: string;
  problems: readonly Problem[];
  onClose: () => void;
}

/** What is missing or wrong. Each line leads to its field. */
export function ProblemsSheet({ title, problems, onClose }: ProblemsSheetProps): ReactElement {
  const { goTo } = useEditor();
  const record = useRecord();
  const text = useProblemText(record);
  const otherType = otherTypeFor(record);
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="pb-3">
        {problems.map((problem, index) => (
          <ListRow
            key={index}
            testID="problem-line"
            icon="alert-circle-outline"
            tone="danger"
            title={text.what(problem)}
            hint={text.where(problem)}
            onPress={() => {
              onClose();
              goTo({ section: problem.section, rowId: problem.rowId, field: problem.field });
            }}
          />
        ))}
        {otherType && otherType !== 'combined' && (
          <TypeChangeRow to={otherType} onChanged={onClose} />
        )}
      </ScrollView>
    </Sheet>
  );
}
