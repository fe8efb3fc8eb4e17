const BOX_LINK_PATTERN = /^boxturtle:\/\/box\/([\w-]+)$/;

/** Returns the text of a label's QR code. It contains only `boxId`, so it survives renumbering. */
export function formatBoxLink(boxId: string): string {
  return `boxturtle://box/${boxId}`;
}

/** Returns the box id in `text`, or undefined when `text` is not a box link. */
export function parseBoxLink(text: string): string | undefined {
  return BOX_LINK_PATTERN.exec(text.trim())?.[1];
}
