import { listHistoryItems } from '../../../utils/evidenceText';

const createEntry = (overrides) => ({
  id: 'entry',
  userId: 'dana',
  userName: 'Dana',
  at: '2027-01-10T10:00:00Z',
  action: 'edit',
  photoId: null,
  isConflict: false,
  diff: {},
  ...overrides,
});

const listSentences = (entries) => listHistoryItems(entries).map(({ sentence }) => sentence);

describe('listHistoryItems', () => {
  it.each([
    ['title', 'Gully', '<b>Drain', 'Dana changed the title from “Gully” to “<b>Drain”'],
    ['severity', 'low', 'high', 'Dana raised severity from Low to High'],
    ['severity', 'high', 'medium', 'Dana lowered severity from High to Medium'],
    ['severity', null, 'low', 'Dana set severity to Low'],
    ['category', 'Paving', null, 'Dana removed the category Paving'],
    ['status', 'open', 'noAction', 'Dana changed the status from Open to No action'],
    ['dueDate', null, '2027-02-01', 'Dana set the due date to 1 Feb 2027'],
    ['markup', [], [{ type: 'arrow' }], 'Dana marked up a photo'],
    ['caption', null, 'North side', 'Dana captioned a photo “North side”'],
  ])('describes %s changing from %p to %p', (fieldName, before, after, expectedSentence) => {
    const entry = createEntry({ diff: { [fieldName]: { before, after } } });

    expect(listSentences([entry])).toEqual([expectedSentence]);
  });

  it('describes a change of owner by name', () => {
    const diff = {
      ownerId: { before: null, after: 'morgan' },
      ownerName: { before: null, after: 'Morgan' },
    };

    expect(listSentences([createEntry({ diff })])).toEqual(['Dana made Morgan the owner']);
  });

  it('describes the fields of a manual pin in one sentence', () => {
    const diff = {
      lat: { before: null, after: 10 },
      lng: { before: null, after: 20 },
      locationSource: { before: 'none', after: 'manual' },
    };

    expect(listSentences([createEntry({ diff })])).toEqual([
      'Dana placed the pin at 10.00000, 20.00000',
    ]);
  });

  it('counts photos that were added together', () => {
    const photoEntry = createEntry({ action: 'create', photoId: 'photo' });

    expect(listSentences([photoEntry, photoEntry, createEntry({ action: 'create' })])).toEqual([
      'Dana added 2 photos',
      'Dana created this record',
    ]);
  });

  it('describes a deletion once', () => {
    const diff = { deleted: { before: false, after: true } };

    expect(listSentences([createEntry({ action: 'delete', diff })])).toEqual([
      'Dana deleted this record',
    ]);
  });

  it('keeps both values of a conflicting edit', () => {
    const diff = { title: { before: 'Gully', after: 'Drain' } };

    const [{ changes }] = listHistoryItems([createEntry({ isConflict: true, diff })]);

    expect(changes).toEqual([
      { fieldName: 'title', label: 'Title', before: 'Gully', after: 'Drain' },
    ]);
  });
});
