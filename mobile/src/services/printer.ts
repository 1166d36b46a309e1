import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((failure: { code?: string }) => {
    // iOS rejects when the person closes the dialog without printing.
    if (failure.code !== 'ERR_PRINT_INCOMPLETE') throw failure;
  });
}
