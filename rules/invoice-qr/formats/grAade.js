const PAGES = ['mydatapi.aade.gr/myDATA/TimologioQR/QRInfo', 'mydataapidev.aade.gr/TimologioQR/QRInfo'];

/** An invoice that the supplier's own software sent to AADE: a link with one opaque token. */
export const grAade = {
    id: 'gr-aade',
    country: 'Greece',
    isServiceHost: (host) => PAGES.some((page) => page.startsWith(`${host}/`)),
    read({ link }) {
        const page = PAGES.find((known) => known.toLowerCase() === link.page);
        // AADE wants the token back as printed, so it is not decoded.
        const token = /[?&]q=([^&]+)/i.exec(link.query)?.[1];
        return page && token ? { reference: { page, token } } : null;
    },
};
