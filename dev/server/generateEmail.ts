import { randomUUID } from 'node:crypto';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}
