import { expect, it } from 'vitest';
import { createBackupError, describeBackupError } from './backup-error';

it('describes an error with its path and value', () => {
  const error = createBackupError('outOfRange', ['entries', 3, 'ratings', 'itching'], 11);
  expect(describeBackupError(error)).toBe('entries[3].ratings.itching = 11 is out of range');
});

it('describes an error of the whole file without a path', () => {
  expect(describeBackupError(createBackupError('invalidJson'))).toBe('the file is not valid JSON');
});

it('shortens a long value', () => {
  expect(createBackupError('invalidValue', ['exportedAt'], 'x'.repeat(1000)).value).toBe(`"${'x'.repeat(60)}…"`);
});

it('does not serialize a container', () => {
  expect(createBackupError('invalidValue', ['exportedAt'], { nested: [1] }).value).toBe('{…}');
});
