import { formatArchiveName, formatByteSize } from '../../../utils/reports';

describe('formatByteSize', () => {
  it.each([
    [12, '1 KB'],
    [840_000, '840 KB'],
    [12_440_000, '12.4 MB'],
  ])('formats %d bytes as %s', (byteSize, expectedText) => {
    expect(formatByteSize(byteSize)).toBe(expectedText);
  });
});

describe('formatArchiveName', () => {
  it('keeps the words of any script and drops what a path reserves', () => {
    const event = { project: { name: '../Contenção' }, title: 'Bay 3: 墙体? #1' };

    expect(formatArchiveName(event)).toMatch(/^Contenção Bay 3 墙体 1 \d{4}-\d\d-\d\d\.zip$/);
  });
});
