import { expect } from '@playwright/test';
import { button, field, words } from './crew-steps.ts';
import type { Device } from './device.ts';
import { inspect, type Look } from './inspection.ts';

type Values = Record<string, unknown>;

/** Steps that name things by the keys of their sentences, and so work in either language. */
export function stepsIn({ t }: Look, device: Device) {
  return {
    tap: (key: string, values?: Values) => button(device, t(key, values)).last().click(),
    type: (key: string, text: string) => field(device, t(key)).fill(text),
    /** Inspects the screen once it shows this sentence. */
    async see(name: string, key: string, values?: Values) {
      await expect(words(device, t(key, values)).first()).toBeVisible();
      await inspect(device, name);
    },
    /** Inspects the screen once it shows this many errors. */
    async seeErrors(name: string, count = 1) {
      await expect(device.page.getByRole('alert')).toHaveCount(count);
      await inspect(device, name);
    },
  };
}
