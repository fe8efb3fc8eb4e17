import type { EssentialItem } from '@boxturtle/domain';
import type { RecordWriter } from './recordWriter';

type EssentialItemEdits = Partial<Pick<EssentialItem, 'name' | 'category' | 'packed'>>;

/** Creates the row of `item` if it has none, as for a new item or an unedited default item. */
export async function saveEssentialItem(
  writer: RecordWriter,
  item: EssentialItem,
  edits: EssentialItemEdits,
): Promise<void> {
  const { id, ...defaults } = item;
  await writer.upsertRecord('essentialItem', id, defaults, edits);
}

export async function deleteEssentialItem(
  writer: RecordWriter,
  item: EssentialItem,
): Promise<void> {
  await saveEssentialItem(writer, item, {});
  await writer.deleteRecord('essentialItem', item.id);
}
