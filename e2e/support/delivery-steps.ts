import { expect } from '@playwright/test';
import { button } from './crew-steps.ts';
import type { Device } from './device.ts';

export async function openDelivery(device: Device, { id }: { id: string }): Promise<void> {
  await device.open(`deliveries/${id}`);
  await expect(device.page.getByText('Time window', { exact: true })).toBeVisible();
}

/** In the dialog that is open: writes the note and confirms. */
export async function confirmWithNote({ page }: Device, action: string, note: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Note' }).fill(note);
  await dialog.getByRole('button', { name: action, exact: true }).click();
}

export interface Printout {
  html: string;
  text: string;
  /** The widths of the images that loaded; 0 for one that did not. */
  imageWidths: number[];
  styled: boolean;
  /** The greater of the counts on A4 and on Letter. */
  pageCount: number;
}

/** Stands in for the print dialog, and reports the page as it stood, under the server's policy, when that opened. */
export async function printWith(device: Device, buttonName: string): Promise<Printout> {
  const dialog = await device.page.evaluateHandle(() => ({
    opened: new Promise<Omit<Printout, 'pageCount'>>((opened) => {
      const watch = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        const [frame, sheet] = [target.contentWindow!, target.contentDocument!];
        frame.print = () =>
          opened({
            html: target.srcdoc,
            text: sheet.body.innerText.replaceAll('\u00a0', ' '),
            imageWidths: [...sheet.images].map((image) => image.naturalWidth),
            styled: frame.getComputedStyle(sheet.body).margin === '0px',
          });
      };
      document.addEventListener('load', watch, { capture: true });
    }),
  }));
  await button(device, buttonName).click();
  const seen = await dialog.evaluate(({ opened }) => opened);

  const paper = await device.context.newPage();
  await paper.setContent(seen.html);
  const counts: number[] = [];
  for (const format of ['A4', 'Letter'])
    counts.push((await paper.pdf({ format })).toString('latin1').match(/\/Type\s*\/Page\b/g)!.length);
  await paper.close();
  return { ...seen, pageCount: Math.max(...counts) };
}
