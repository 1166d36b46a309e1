import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Sheet';
import { Words } from './Words';

interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  /** Saying yes destroys something. */
  alarm?: boolean;
}

const useOpenQuestion = create<(Question & { answer: (yes: boolean) => void }) | null>(() => null);

/** Resolves to true on a yes. */
export function ask(question: Question): Promise<boolean> {
  dropQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useOpenQuestion.setState(null, true);
      resolve(yes);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export const dropQuestion = (): void => useOpenQuestion.getState()?.answer(false);

export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestion();
  if (!question) return null;
  const footer = (
    <>
      <Button grow kind="outline" label={question.no ?? t('common.cancel')} onPress={dropQuestion} />
      <Button
        grow
        kind={question.alarm ? 'alarm' : 'main'}
        label={question.yes}
        onPress={() => question.answer(true)}
      />
    </>
  );
  // iOS shows one modal at a time.
  return (
    <Dialog open waitsItsTurn={Platform.OS === 'ios'} title={question.title} onClose={dropQuestion} footer={footer}>
      <Words tone="soft">{question.message}</Words>
    </Dialog>
  );
}
