import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** The addresses of the zips that a download page offers. */
export async function zipLinksOn(link: string) {
  const html = await (await fetch(link)).text();
  return [...html.matchAll(/href="([^"]+\.zip)"/g)].map(([, href]) => new URL(href!, link).href);
}

async function filesUnder(folder: string) {
  const files = new Map<string, Buffer>();
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) files.set(path.relative(folder, file).normalize(), await readFile(file));
  }
  return files;
}

/** Downloads every zip behind a link, and unpacks them side by side with Info-ZIP's `unzip`. */
export async function unpackExport(link: string, into: string) {
  const unpacked = path.join(into, 'unpacked');
  await mkdir(unpacked, { recursive: true });
  for (const [index, url] of (await zipLinksOn(link)).entries()) {
    const zip = path.join(into, `${index}.zip`);
    await writeFile(zip, Buffer.from(await (await fetch(url)).arrayBuffer()));
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    await promisify(execFile)('unzip', ['-q', '-n', zip, '-d', unpacked], { env });
  }

  return Promise.all(
    (await readdir(unpacked)).sort().map(async (name) => {
      const folder = path.join(unpacked, name);
      const files = await filesUnder(folder);
      const text = (file: string) => files.get(file)?.toString() ?? '';
      const records = (collection: string): Record<string, any>[] =>
        JSON.parse(text(`Records/${collection}.json`)).records;
      return { name, folder, files, text, records };
    }),
  );
}
