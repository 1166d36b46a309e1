import { wordProblems } from '@fleet/domain/wording/field-problems';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { explainFailure, isRefusal } from '../../api/failure';
import { useSpokenLanguage } from '../../locales';
import { refreshServerData } from '../data/server-cache';
import { useLeaveGuard } from './use-leave-guard';

interface FormPlan<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaults: DefaultValues<Values>;
  send: (output: Output) => Promise<Result>;
  /** Navigate here, not in `send`, or the form asks whether to discard. */
  onSaved?: (result: Result) => void;
  /** The field that shows a server's field, or a refusal's code, of another name. */
  fieldFor?: Record<string, FieldPath<Values>>;
  askBeforeLeaving?: boolean;
}

export interface CheckedForm<Values extends FieldValues, Output = Values> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | null;
}

/** Checks by a shared schema, sends, and puts each refusal where it belongs. What was typed always stays. */
export function useCheckedForm<Values extends FieldValues, Output, Result>(
  plan: FormPlan<Values, Output, Result>,
): CheckedForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(plan.schema, { error: wordProblems(useSpokenLanguage()) }),
    defaultValues: plan.defaults,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [problem, setProblem] = useState<string | null>(null);
  const sending = useRef(false);
  const markSaved = useLeaveGuard(isDirty && plan.askBeforeLeaving !== false);

  function showFailure(failure: unknown): void {
    const byField = isRefusal(failure) ? Object.entries(failure.fields) : [];
    if (byField.length === 0) byField.push([(isRefusal(failure) && failure.code) || '', explainFailure(failure)]);
    const unplaced: string[] = [];
    for (const [key, message] of byField) {
      const name = plan.fieldFor?.[key] ?? (key as FieldPath<Values>);
      if (name in form.getValues()) form.setError(name, { message }, { shouldFocus: true });
      else unplaced.push(message);
    }
    setProblem(unplaced.join('. ') || null);
  }

  async function save(output: Output): Promise<void> {
    const result = await plan.send(output);
    markSaved();
    form.reset(form.getValues());
    refreshServerData();
    plan.onSaved?.(result);
  }

  function submit(): void {
    if (sending.current) return;
    sending.current = true;
    setProblem(null);
    void form
      .handleSubmit((output) => save(output).catch(showFailure))()
      .finally(() => (sending.current = false));
  }

  return { ...form, submit, busy: isSubmitting, problem };
}
