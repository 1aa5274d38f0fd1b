import { diffText } from '../../../services/capture/textDiff';

describe('diffText', () => {
  it('marks the changed word on each side', () => {
    expect(diffText('a wide crack', 'a deep crack')).toEqual({
      before: [
        { text: 'a ', isChanged: false },
        { text: 'wide', isChanged: true },
        { text: ' crack', isChanged: false },
      ],
      after: [
        { text: 'a ', isChanged: false },
        { text: 'deep', isChanged: true },
        { text: ' crack', isChanged: false },
      ],
    });
  });

  it('marks two long unrelated texts as changed throughout', () => {
    const before = 'a '.repeat(2500);
    const after = 'b '.repeat(2500);

    expect(diffText(before, after)).toEqual({
      before: [{ text: before, isChanged: true }],
      after: [{ text: after, isChanged: true }],
    });
  });
});
