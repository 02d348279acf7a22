import { html } from './html';

/** A4 and its margin, in points. */
export const REPORT_PAGE = { width: 595, height: 842, margin: 40 };

export const REPORT_STYLE = html`<style>
    @page {
        size: A4;
        margin: ${REPORT_PAGE.margin}pt;
    }
    body {
        margin: 0;
        color: #111827;
        background: #fff;
        font:
            9.5pt/1.3 Helvetica,
            Arial,
            sans-serif;
        font-variant-ligatures: none;
    }
    h1 {
        margin: 0 0 6pt;
        padding-bottom: 4pt;
        border-bottom: 2pt solid #0a1628;
        font-size: 17pt;
    }
    h2 {
        margin: 12pt 0 4pt;
        font-size: 11pt;
        break-after: avoid;
    }
    p {
        margin: 0;
    }
    bdi {
        overflow-wrap: anywhere;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
    }
    th,
    td {
        padding: 2pt 4pt;
        text-align: left;
        vertical-align: top;
    }
    .quiet {
        color: #4b5563;
        font-weight: normal;
    }
    .facts th {
        width: 70pt;
    }
    .facts th,
    .facts td {
        padding: 1pt 0;
    }
    .result {
        margin-top: 10pt;
        border: 0.75pt solid #9ca3af;
    }
    .result td {
        padding: 8pt;
        text-align: center;
        vertical-align: middle;
    }
    .team {
        font-size: 13pt;
        font-weight: bold;
    }
    .score {
        font-size: 26pt;
        font-weight: bold;
        white-space: nowrap;
    }
    .periods {
        margin-top: 6pt;
        text-align: center;
    }
    .periods span {
        display: inline-block;
        margin: 0 8pt;
    }
    .ruled tr,
    footer {
        break-inside: avoid;
    }
    .ruled th,
    .ruled td {
        border-bottom: 0.5pt solid #d5dbe3;
    }
    .ruled thead th {
        border-bottom: 0.75pt solid #111827;
    }
    .topic {
        width: 90pt;
    }
    .pair > tbody > tr > td {
        padding: 0 8pt 6pt 0;
    }
    .pair > tbody > tr > td + td {
        padding: 0 0 6pt 8pt;
    }
    .timeline {
        font-size: 8.5pt;
        line-height: 1.25;
    }
    .timeline td {
        padding: 1.5pt 3pt;
    }
    .timeline th {
        padding: 2pt 3pt;
    }
    .timeline .number {
        width: 36pt;
    }
    .timeline .side {
        width: 74pt;
    }
    .punishment {
        font-weight: bold;
    }
    .serious {
        color: #c62828;
    }
    .signature {
        width: 200pt;
        height: 80pt;
        margin: 8pt 0 3pt;
        padding-bottom: 2pt;
        border-bottom: 0.75pt solid #111827;
    }
    .signature img {
        display: block;
        width: 100%;
        height: 100%;
        object-fit: contain;
    }
    .notice {
        margin-top: 10pt;
        font-size: 8pt;
    }
</style>`;
