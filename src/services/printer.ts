import { printAsync, printToFileAsync } from 'expo-print';
import { hasErrorCode } from './error-code';
import { deleteCacheDirectory } from './files/cache';

/** In points of 1/72 inch: A4 is 595 × 842 and Letter is 612 × 792. */
export type PageSize = { widthPt: number; heightPt: number };

export type Printer = {
  /**
   * Opens the system print dialog, with no page margins. `html` must inline its images and fonts.
   * Resolves on cancellation too.
   */
  printHtml(html: string, pageSize: PageSize): Promise<void>;
};

/** Stops Android's font size setting from scaling printed text. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrinter: Printer = {
  async printHtml(html, { widthPt, heightPt }) {
    // Android reads the PDF after `printAsync` resolves, so each job deletes the previous one's.
    deleteCacheDirectory('Print');
    // A PDF has a fixed size, whereas Android lays HTML out again for the dialog's paper.
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      textZoom: TEXT_ZOOM_PERCENT,
    });

    try {
      await printAsync({ uri, orientation: widthPt > heightPt ? 'landscape' : 'portrait' });
    } catch (error) {
      // iOS rejects when the dialog is cancelled.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
