import { isFresh } from '@fleet/domain/check-in-sampling';
import { hasEnoughPoints } from '@fleet/domain/proof';
import { receiverName } from '@fleet/domain/wire/crew-actions';
import { problem } from '@fleet/domain/wording/field-problems';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import * as z from 'zod';
import { holdWork } from '../../store/work-in-hand';
import type { StopRef } from '../../sync/crew-actions';
import { knownReadings, usePositionWatch } from '../check-in/own-position';
import { useCrewWork } from '../crew-trips/use-crew-work';
import { useCrewTrip } from '../crew-trips/use-schedule';
import { useCheckedForm, type CheckedForm } from '../forms';
import { captureSignature } from './capture-signature';
import { PAPER, type InkLine } from './ink';

const signingFields = z.object({
  pointCount: z.number().refine(hasEnoughPoints, problem({ key: 'refusal.blank_signature' })),
  receiverName,
});

export interface Signing {
  form: CheckedForm<z.infer<typeof signingFields>>;
  lines: InkLine[];
  accepted: boolean;
  addLine: (line: InkLine) => void;
  clear: () => void;
  accept: () => Promise<void>;
  problem: string | null;
}

/** Confirm also accepts a signature that was not accepted yet, which saves a tap at every door. */
export function useSigning(ref: StopRef, paper: RefObject<View | null>, onSigned: () => void): Signing {
  const work = useCrewWork();
  const [lines, setLines] = useState<InkLine[]>([]);
  const [picture, setPicture] = useState<Promise<string | null> | null>(null);
  usePositionWatch(useCrewTrip(ref.tripId)?.status === 'active');
  // From before the first stroke, which the form hears of only when the finger lifts.
  useEffect(() => holdWork(), []);

  const form = useCheckedForm({
    schema: signingFields,
    defaults: { pointCount: 0, receiverName: '' },
    send: (fields) =>
      work.send(async (engine) =>
        engine.confirmDelivery(ref, {
          receiverName: fields.receiverName,
          strokes: { ...PAPER, lines },
          pngBase64: await (picture ?? captureSignature(paper)),
          position: knownReadings().find((reading) => isFresh(reading, Date.now())) ?? null,
        }),
      ),
    onSaved: onSigned,
  });
  const { setValue, getValues, clearErrors } = form;

  const addLine = useCallback(
    (line: InkLine) => {
      setLines((drawn) => [...drawn, line]);
      setValue('pointCount', getValues('pointCount') + line.length, { shouldDirty: true });
      clearErrors('pointCount');
    },
    [setValue, getValues, clearErrors],
  );

  function clear(): void {
    setLines([]);
    setPicture(null);
    setValue('pointCount', 0, { shouldDirty: true });
  }

  async function accept(): Promise<void> {
    if (!(await form.trigger('pointCount'))) return;
    setPicture(captureSignature(paper));
    if (getValues('receiverName') === '') form.setFocus('receiverName');
  }

  return { form, lines, accepted: picture !== null, addLine, clear, accept, problem: work.problem };
}
