import { formatLongDate } from '@domain/format';
import { EXPORT_FORMAT, fileNames, type Part } from './part';
import { CHECKSUMS_FILE } from './zip';

function partsNote({ names, index }: Part): string {
  if (names.length === 1) return '';
  return `
This is part ${index + 1} of ${names.length}. Each part opens by itself. Keep their folders side by side and
they link to one another. Your people, Sparks and records begin in part 1.
`;
}

export function readMeOf(part: Part): string {
  return `Your Tillthen archive, made on ${formatLongDate(part.madeAt, part.owner.timeZone)}

Unpack the whole zip, then open ${fileNames.index} in any web browser. It needs no connection, no
account and no Tillthen. Every memory is also an ordinary file that opens by itself.
${partsNote(part)}
Memories/           Each recording, photo, file and letter, by year, under its date and title
Sparks/             Each question that you asked, with its answers
${fileNames.people}          Your people, for any address book
Records/            Everything else, as JSON (${EXPORT_FORMAT.format}, version ${EXPORT_FORMAT.version})
Covers/             Small pictures that ${fileNames.index} shows
${fileNames.missing}   Only if something had to be left out: what, and why
${CHECKSUMS_FILE}      To check that a copy is still whole: shasum -a 256 -c ${CHECKSUMS_FILE}

This archive holds your drafts and the memories that have not been sent yet, and it is not locked.
Keep two copies, in two places, where only people you trust can reach them.
`;
}
