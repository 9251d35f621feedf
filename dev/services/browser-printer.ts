import type { Printer } from '@/services/printer';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, which stays in the document until the next job. */
export const browserPrinter: Printer = {
  async printHtml(html, { widthPt, heightPt }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = `${html}<style>@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }</style>`;

    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
