import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import backup from '../../test/fixtures/backup-v1.json';
import { convertBackupToState, parseBackup } from './backup';

const backupText = JSON.stringify(backup);
const doneIndex = backup.sessions.findIndex((session) => session.rated);

function parseMutatedBackup(path, value) {
  return parseBackup(JSON.stringify(set(cloneDeep(backup), path, value)));
}

function listLeafPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...path, key]));
}

test.each([
  ['unchanged', backupText],
  ['re-indented', JSON.stringify(backup, null, '\t')],
  ['with CRLF line ends', `${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\uFEFF${backupText}`],
  ['with decomposed Hangul', backupText.normalize('NFD')],
])('parses the version 1 backup %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ backup });
});

test('restores the same state from sessions in any array order', () => {
  const reversed = { ...backup, sessions: [...backup.sessions].reverse() };
  expect(convertBackupToState(reversed)).toEqual(convertBackupToState(backup));
});

test.each([
  ['plain text', 'subject,minutes', 'foreign'],
  ['other JSON', '{"notes":[]}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['an empty file', '', 'truncated'],
  ['a storage dump', '{"format":"gongbu-dojang-storage-dump"}', 'storageDump'],
  ['a newer version', '{"format":"gongbu-dojang-backup","formatVersion":2}', 'newerVersion'],
])('rejects %s', (_name, text, code) => {
  expect(parseBackup(text)).toEqual({ error: { code } });
});

test.each([
  ['sessions.0.date', '2027-02-30'],
  ['sessions.0.targetMin', 301],
  ['sessions.0.targetMin', '30'],
  ['sessions.0.startTime', '24:00'],
  [`sessions.${doneIndex}.actualSec`, 0],
  [`sessions.${doneIndex}.score`, 1],
  [`sessions.${doneIndex}.rated`, false],
  ['templates.0.weekdays', []],
  ['templates.0.subjectId', 'unknown'],
  ['generatedThrough', '1999-01-01'],
  ['settings.trendRange', 10],
])('names the path when %s is %j', (path, value) => {
  expect(parseMutatedBackup(path, value)).toEqual({ error: { code: 'invalidValue', path } });
});

test('rejects two sessions of one template on one date', () => {
  const session = backup.sessions.find(({ templateId }) => templateId !== null);
  const { error } = parseMutatedBackup('sessions', [session, { ...session, id: 'copy' }]);
  expect(error).toEqual({ code: 'invalidValue', path: 'sessions.1.templateId' });
});

test('rejects 51 sessions on one date', () => {
  const session = backup.sessions.find(({ isOneOff }) => isOneOff);
  const sessions = Array.from({ length: 51 }, (_, index) => ({ ...session, id: `copy-${index}` }));
  expect(parseMutatedBackup('sessions', sessions).error.code).toBe('tooManySessions');
});

test('rejects any truncation', () => {
  fc.assert(
    fc.property(fc.nat(backupText.length - 1), (length) => {
      expect(parseBackup(backupText.slice(0, length)).error.code).toBe('truncated');
    }),
  );
});

test('rejects any duplicated entity', () => {
  const names = fc.constantFrom('subjects', 'templates', 'sessions', 'dayOverrides');
  fc.assert(
    fc.property(names, fc.nat(), (name, index) => {
      const entities = [...backup[name], backup[name][index % backup[name].length]];
      expect(parseMutatedBackup(name, entities).error.code).toBe('duplicate');
    }),
  );
});

test('rejects a wrong type or an out-of-range number in any field', () => {
  const values = fc.constantFrom({}, [], -1, 0.5, 1e99);
  fc.assert(
    fc.property(fc.constantFrom(...listLeafPaths(backup)), values, (path, value) => {
      expect(parseMutatedBackup(path, value)).toHaveProperty('error');
    }),
    { numRuns: 1000 },
  );
});

test('never throws for any JSON value in any field', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listLeafPaths(backup)), fc.jsonValue(), (path, value) => {
      expect(() => parseMutatedBackup(path, value)).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
