import type { TFunction } from 'i18next';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { Failure } from '@/domain/refusal';
import { useTranslation } from '@/i18n';
import { noteFailure } from '@/store/errorLog';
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
  /** For a bottom bar that is taller than an action bar. Null is the usual place. */
  keepNoticesAbove(height: number | null): void;
  /** Resolves to whether the user confirmed. */
  ask(question: Question): Promise<boolean>;
  /** Runs a task and tells the user why, if it fails. Resolves to whether it went through. */
  attempt(task: () => unknown): Promise<boolean>;
  showErrorLog(isShown?: boolean): void;
  /** The way to the error log, for a failure that is in it. */
  detailsOf(failure: Failure): Notice['action'];
}

interface Showing {
  isLogShown: boolean;
  notice: Notice | null;
  noticeFloor: number | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

const [FeedbackContext, useFeedback] = requiredContext<Feedback>('Feedback');
const [ShowingContext, useShownFeedback] = requiredContext<Showing>('Shown feedback');

export { useFeedback, useShownFeedback };

export function failureText({ code, params }: Failure, t: TFunction): string {
  return t(`refusal.${code}`, { count: 0, limit: 0, cause: '', ...params });
}

const isTrouble = (notice: Notice | null): boolean =>
  notice?.tone === 'danger' || notice?.tone === 'warning';

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [noticeFloor, keepNoticesAbove] = useState<number | null>(null);
  const [question, setQuestion] = useState<Showing['question']>(null);
  const [isLogShown, setIsLogShown] = useState(false);
  // A question that another replaces counts as declined, or its caller would wait for ever.
  const waiting = useRef<(confirmed: boolean) => void>(null);

  const dismissNotice = useCallback<Feedback['dismissNotice']>(
    (options) => setNotice((shown) => (options?.unlessTrouble && isTrouble(shown) ? shown : null)),
    [],
  );
  const detailsOf = useCallback<Feedback['detailsOf']>(
    ({ code }) =>
      code === 'unexpected'
        ? { label: t('errors.details'), run: () => setIsLogShown(true) }
        : undefined,
    [t],
  );
  const feedback = useMemo<Feedback>(
    () => ({
      notify: setNotice,
      keepNoticesAbove,
      showErrorLog: (isShown = true) => setIsLogShown(isShown),
      detailsOf,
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
          const failure = noteFailure('action', error);
          setNotice({ text: failureText(failure, t), tone: 'danger', action: detailsOf(failure) });
          return false;
        }
      },
    }),
    [detailsOf, dismissNotice, t],
  );
  const showing = useMemo(
    () => ({ notice, noticeFloor, question, isLogShown }),
    [notice, noticeFloor, question, isLogShown],
  );

  return (
    <FeedbackContext value={feedback}>
      <ShowingContext value={showing}>{children}</ShowingContext>
    </FeedbackContext>
  );
}
