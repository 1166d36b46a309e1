import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins: IOS_MARGINS }).catch((failure: { code?: string }) => {
    // iOS rejects when the person closes the dialog without printing.
    if (failure.code !== 'ERR_PRINT_INCOMPLETE') throw failure;
  });
}
