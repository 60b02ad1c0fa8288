import { MANAGER, RECEIVER } from './demo/shop.js';
import { buildPreview } from './previewHost/build.js';
import { startDesk } from './startDesk.js';

const bundle = () => buildPreview({ onStart: () => console.log('Bundling the app for the browser…') });

const welcome = ({ url, apiUrl }) => `
Tallybay is ready.

  App            ${url}
  Mail inbox     ${url}/inbox
  Demo invoice   ${url}/demo/invoice.pdf
  Its barcodes   ${url}/demo/barcodes
  API            ${apiUrl}

  Manager        ${MANAGER}
  Receiver       ${RECEIVER}

Sign-in codes appear here and in the inbox. Any other address starts a new business.
Press Ctrl-C to stop.
`;

function announce(desk) {
    console.log(welcome(desk));
    desk.mailbox.arrivals.on('mail', ({ to, subject }) => console.log(`Mail to ${to?.text}: ${subject}`));
}

const interrupted = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

let desk;
try {
    desk = await startDesk(process.env, { beforePreview: bundle });
    await Promise.race([bundle().then(() => announce(desk)), interrupted]);
    await interrupted;
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
} finally {
    await desk?.stop();
}
