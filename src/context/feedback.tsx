import type { TFunction } from 'i18next';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure, type Failure } from '@/domain/refusal';
import type { Tone } from '@/theme/tokens';

import { requiredContext } from './requiredContext';

export interface Notice {
  text: string;
  tone?: Tone;
  action?: { label: string; run: () => unknown };
}

export interface Question {
  title: string;
  message: string;
  tone?: Tone;
  confirmLabel?: string;
  cancelLabel?: string;
  /** A second way to go on, offered beside the main one. */
  alternative?: { label: string; run: () => unknown };
}

export interface Feedback {
  notify(notice: Notice): void;
  dismissNotice(options?: { unlessTrouble: boolean }): void;
  /** Resolves to whether the user confirmed. */
  ask(question: Question): Promise<boolean>;
  /** Runs a task and tells the user why, if it fails. Resolves to whether it went through. */
  attempt(task: () => unknown): Promise<boolean>;
}

interface Showing {
  notice: Notice | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

const [FeedbackContext, useFeedback] = requiredContext<Feedback>('Feedback');
const [ShowingContext, useShownFeedback] = requiredContext<Showing>('Shown feedback');

export { useFeedback, useShownFeedback };

export function failureText({ code, params }: Failure, t: TFunction): string {
  return t(`refusal.${code}`, { count: 0, limit: 0, ...params });
}

const isTrouble = (notice: Notice | null): boolean =>
  notice?.tone === 'danger' || notice?.tone === 'warning';

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [question, setQuestion] = useState<Showing['question']>(null);
  // A question that another replaces counts as declined, or its caller would wait for ever.
  const waiting = useRef<(confirmed: boolean) => void>(null);

  const dismissNotice = useCallback<Feedback['dismissNotice']>(
    (options) => setNotice((shown) => (options?.unlessTrouble && isTrouble(shown) ? shown : null)),
    [],
  );
  const feedback = useMemo<Feedback>(
    () => ({
      notify: setNotice,
      dismissNotice,
      ask: (asked) =>
        new Promise((resolve) => {
          const answer = (confirmed: boolean): void => {
            setQuestion(null);
            resolve(confirmed);
          };
          waiting.current?.(false);
          waiting.current = resolve;
          setQuestion({ ...asked, answer });
        }),
      attempt: async (task) => {
        try {
          await task();
          return true;
        } catch (error) {
          setNotice({ text: failureText(toFailure(error), t), tone: 'danger' });
          return false;
        }
      },
    }),
    [dismissNotice, t],
  );
  const showing = useMemo(() => ({ notice, question }), [notice, question]);

  return (
    <FeedbackContext value={feedback}>
      <ShowingContext value={showing}>{children}</ShowingContext>
    </FeedbackContext>
  );
}
