import {
  createEditorState,
  EDITOR_TRANSITIONS,
  hasMarkupChanges,
} from '../../../services/markup/editorState';

const { applyTap, cancelDrag, continueDrag, deleteSelection, finishDrag } = EDITOR_TRANSITIONS;
const { beginTouch, selectColor, selectTool, startDrag, submitText, undoChange } =
  EDITOR_TRANSITIONS;

const createShape = (type, start, end) => ({
  type,
  color: 'red',
  points: [start, end],
  text: null,
});
const ARROW = createShape('arrow', [0.2, 0.2], [0.4, 0.2]);
const ELLIPSE = createShape('ellipse', [0.1, 0.1], [0.9, 0.9]);

/** The photo is square, so a canvas unit is a thousandth of each edge. */
const openEditor = (tool, markup = []) =>
  selectTool(createEditorState({ width: 640, height: 640, markup }), tool);

const createTouch = (point) => ({ point, radius: 50 });
const simulateTap = (state, point) => applyTap(state, createTouch(point));
const simulatePartialDrag = (state, start, ...points) =>
  points.map(createTouch).reduce(continueDrag, startDrag(beginTouch(state, createTouch(start))));
const simulateDrag = (...parameters) => finishDrag(simulatePartialDrag(...parameters));
const listCoordinates = ({ shapes }) => shapes.at(-1).points.flat();

describe('drawing', () => {
  it('draws a red arrow by default', () => {
    const state = createEditorState({ width: 640, height: 640, markup: [] });

    expect(simulateDrag(state, [200, 200], [300, 300], [400, 200]).shapes).toEqual([ARROW]);
  });

  it('points an arrow at a tap', () => {
    expect(listCoordinates(simulateTap(openEditor('arrow'), [900, 100]))).toEqual([
      0.75, 0.25, 0.9, 0.1,
    ]);
  });

  it('treats a very short drag as a tap', () => {
    const state = simulateDrag(openEditor('ellipse'), [500, 500], [510, 505]);

    expect(listCoordinates(state)).toEqual([0.4, 0.4, 0.6, 0.6]);
  });

  it('keeps a drag beyond the edge on the photo', () => {
    const state = simulateDrag(openEditor('pen'), [500, 500], [1200, -50]);

    expect(listCoordinates(state)).toEqual([0.5, 0.5, 1, 0]);
  });

  it('continues a pen stroke past the point limit', () => {
    const zigzag = Array.from({ length: 600 }, (_, index) => [index, (index % 2) * 100]);

    const [{ points }] = simulateDrag(openEditor('pen'), ...zigzag).shapes;

    expect(points).toHaveLength(350);
    expect(points.at(-1)).toEqual([0.599, 0.1]);
  });

  it('drops a cancelled drag', () => {
    const state = cancelDrag(simulatePartialDrag(openEditor('arrow'), [200, 200], [400, 200]));

    expect(finishDrag(state).shapes).toEqual([]);
  });

  it('refuses a shape past the limit', () => {
    const state = simulateTap(openEditor('arrow', Array(100).fill(ARROW)), [500, 500]);

    expect(state.shapes).toHaveLength(100);
    expect(state.isFull).toBe(true);
  });

  it('moves text at the edge onto the photo', () => {
    const state = submitText(simulateTap(openEditor('text'), [0, 0]), 'rust');

    expect(listCoordinates(state)).toEqual([expect.closeTo(0.0524, 3), 0.029]);
  });

  it('edits the text under a tap of the text tool', () => {
    const state = selectTool(
      submitText(simulateTap(openEditor('text'), [500, 500]), 'Rust'),
      'text',
    );

    expect(submitText(simulateTap(state, [510, 500]), 'Rot').shapes).toMatchObject([
      { text: 'Rot' },
    ]);
  });
});

describe('editing', () => {
  const selectArrow = () => simulateTap(openEditor('select', [ARROW]), [300, 230]);

  it('prefers a nearby shape to the ellipse around it', () => {
    expect(simulateTap(openEditor('select', [ARROW, ELLIPSE]), [350, 230]).selectedIndex).toBe(0);
  });

  it('selects an ellipse by its inside', () => {
    expect(simulateTap(openEditor('select', [ARROW, ELLIPSE]), [500, 600]).selectedIndex).toBe(1);
  });

  it('clears the selection on a tap away from every shape', () => {
    expect(simulateTap(selectArrow(), [800, 800]).selectedIndex).toBeNull();
  });

  it('moves a shape no further than the edge', () => {
    const state = simulateDrag(openEditor('select', [ARROW]), [300, 200], [-100, 300]);

    expect(listCoordinates(state)).toEqual([0, 0.3, 0.2, 0.3]);
  });

  it('moves one end of the selected arrow', () => {
    expect(listCoordinates(simulateDrag(selectArrow(), [410, 210], [610, 510]))).toEqual([
      0.2, 0.2, 0.6, 0.5,
    ]);
  });

  it('recolours the selection', () => {
    expect(selectColor(selectArrow(), 'blue').shapes).toEqual([{ ...ARROW, color: 'blue' }]);
  });

  it('deletes the selection', () => {
    expect(deleteSelection(selectArrow()).shapes).toEqual([]);
  });

  it('undoes one change at a time', () => {
    const state = deleteSelection(selectColor(selectArrow(), 'blue'));

    expect(undoChange(state).shapes).toEqual([{ ...ARROW, color: 'blue' }]);
  });

  it('has no changes once the markup is as it was', () => {
    const state = selectColor(selectColor(selectArrow(), 'blue'), 'red');

    expect(hasMarkupChanges(state)).toBe(false);
  });
});
