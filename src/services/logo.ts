import { eq } from 'drizzle-orm';

import { attachments, settings } from '@/db/schema';

import { storeImage, type PlainImage, type StoredImage } from './attachments';
import { readSettings } from './settings';
import type { Workspace } from './workspace';

export async function loadLogo({ db }: Workspace): Promise<StoredImage | null> {
  const { id, path, mime } = attachments;
  const [logo] = await db.read((sql) =>
    sql
      .select({ id, path, mime })
      .from(settings)
      .innerJoin(attachments, eq(id, settings.logoAttachmentId)),
  );
  return logo ?? null;
}

/** Null takes the logo away. The earlier one's files go at the next launch. */
export async function setLogo(workspace: Workspace, image: PlainImage | null): Promise<void> {
  const logo = image && (await storeImage(workspace, 'logo', image));
  await workspace.db.write(async (sql) => {
    const earlierId = (await readSettings(sql)).logoAttachmentId;
    if (logo) await sql.insert(attachments).values({ ...logo, seq: 0 });
    await sql.update(settings).set({ logoAttachmentId: logo?.id ?? null });
    if (earlierId) await sql.delete(attachments).where(eq(attachments.id, earlierId));
  });
}
