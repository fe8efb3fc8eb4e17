export interface RecordMetadata {
  id: string;
  /** ISO 8601 instant. */
  updatedAt: string;
  deleted: boolean;
}

export interface MoveChildMetadata extends RecordMetadata {
  moveId: string;
}

/** Returns max(`now`, `previousUpdatedAt` + 1 ms), so an edit supersedes its base under clock skew. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, now: Date): string {
  const minimumTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}
