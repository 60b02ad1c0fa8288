import { alCis } from './alCis.js';
import { arArca } from './arArca.js';
import { brNfe } from './brNfe.js';
import { coDian } from './coDian.js';
import { esTicketbai } from './esTicketbai.js';
import { esVerifactu } from './esVerifactu.js';
import { grAade } from './grAade.js';
import { grProvider } from './grProvider.js';
import { grTill } from './grTill.js';
import { hrFiscal } from './hrFiscal.js';
import { inIrn } from './inIrn.js';
import { meEfi } from './meEfi.js';
import { mxCfdi } from './mxCfdi.js';
import { myMyinvois } from './myMyinvois.js';
import { peSunat } from './peSunat.js';
import { plKsef } from './plKsef.js';
import { ptAt } from './ptAt.js';
import { rsSuf } from './rsSuf.js';
import { saZatca } from './saZatca.js';
import { skEkasa } from './skEkasa.js';
import { trGib } from './trGib.js';
import { twEinvoice } from './twEinvoice.js';

/**
 * A format's `read({ text, link, extraHosts })` gives the fields that the text holds, or null if the text is
 * not in that format. One whose lines can be fetched also has `isServiceHost(host, extraHosts)`.
 */
export const FORMATS = [
    grProvider,
    grAade,
    grTill,
    brNfe,
    rsSuf,
    meEfi,
    alCis,
    skEkasa,
    twEinvoice,
    ptAt,
    esVerifactu,
    esTicketbai,
    inIrn,
    trGib,
    arArca,
    peSunat,
    coDian,
    plKsef,
    saZatca,
    mxCfdi,
    myMyinvois,
    hrFiscal,
];
