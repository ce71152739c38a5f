import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inviteLink, ROLE_LABELS } from '@field-service/rules';
import QRCode from 'qrcode';
import { LeanDocument } from '../pdf/lean-document.js';
import { penOf } from '../pdf/pen.js';
import { isolated } from '../pdf/runs.js';

// In points. Twelve cards fill an A4 page.
const MARGIN = 28;
const [COLUMNS, ROWS] = [3, 4];
const CARD = { width: 180, height: 196, padding: 10, nameHeight: 30, qrSize: 92 };
const LEADING = 1.2;

const drawQrCode = (doc, text, left, top) => {
  const { modules } = QRCode.create(text);
  doc
    .save()
    .translate(left, top)
    .scale(CARD.qrSize / modules.size);
  modules.data.forEach(
    (isDark, index) => isDark && doc.rect(index % modules.size, Math.floor(index / modules.size), 1, 1),
  );
  doc.fill().restore();
};

/** A PDF with a card to cut out for each invite: whom it is for, its QR code, and what to type instead. */
export const inviteSheet = async (workspace, server, invites, signal) => {
  const doc = new LeanDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    info: { Title: `Invites to ${workspace.name}` },
  });
  const [regular, bold] = ['regular', 'bold'].map((weight) => penOf(doc, weight));
  const when = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: workspace.timeZone,
  });

  const drawCard = ({ code, name, role, expiresAt }, left, top) => {
    let y = top + CARD.padding;
    // Text that would take more than its lines is set smaller, so that none is cut off.
    const write = (pen, text, size, mostLines = 1) => {
      const lines = pen.wrap(text, size, CARD.width - 2 * CARD.padding);
      if (lines.length > mostLines && size > 3) return write(pen, text, size - 0.5, (mostLines * size) / (size - 0.5));
      for (const line of lines) {
        pen.draw([line], size, left + (CARD.width - line.width * size) / 2, y);
        y += size * LEADING;
      }
    };
    doc.rect(left, top, CARD.width, CARD.height).lineWidth(0.25).dash(3).stroke();
    write(bold, name ?? 'Your invite', 11, 2);
    y = top + CARD.padding + CARD.nameHeight;
    drawQrCode(doc, inviteLink({ server, code }), left + (CARD.width - CARD.qrSize) / 2, y);
    y += CARD.qrSize + CARD.padding;
    write(regular, `Scan to join ${isolated(workspace.name)}`, 8, 1.5);
    write(bold, inviteLink({ server, code }), 7.5, 2);
    write(regular, `${ROLE_LABELS[role]} · once, until ${when.format(new Date(expiresAt))}`, 7);
  };

  for (const [index, invite] of invites.entries()) {
    const place = index % (COLUMNS * ROWS);
    if (place === 0) doc.addPage();
    drawCard(invite, MARGIN + (place % COLUMNS) * CARD.width, MARGIN + Math.floor(place / COLUMNS) * CARD.height);
    await letOthersRun(null, { signal });
  }
  doc.end();
  return buffer(doc);
};
