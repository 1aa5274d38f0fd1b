// The markup editor as a reducer. A touch is `{ point, radius }` in canvas units, where `radius` is
// how far from a shape it still counts as a hit.

import { cleanMarkup, isValidMarkup } from '../records/markupValidation';
import { findNearestIndex, findShapeIndex, isInsideShapeBounds } from './bounds';
import { computeDistance, createCanvas } from './geometry';
import {
  createShape,
  extendPenStroke,
  listDefaultPoints,
  listHandles,
  moveHandle,
  moveShape,
} from './shapeEdits';

/** An arrow or ellipse smaller than this is a tap that slipped. */
const MIN_SHAPE_EXTENT = 40;

export const createEditorState = (photo) => ({
  canvas: createCanvas(photo),
  shapes: photo.markup,
  /** Earlier values of `shapes`, oldest first. */
  undoStack: [],
  /** `select`, or the type of the next shape. */
  tool: 'arrow',
  color: 'red',
  selectedIndex: null,
  /** Where the finger landed. A drag is recognized only after it has moved away. */
  firstTouch: null,
  /** `{ index, origin, handleIndex, initialShape, shape }` while a finger is moving. */
  drag: null,
  /** `{ index, shape }` while the text of a shape is being typed. */
  textEntry: null,
  /** The last change was refused because of the markup limits. */
  isFull: false,
});

/** An `index` past the end appends. */
const replaceShape = (shapes, index, shape) => [
  ...shapes.slice(0, index),
  shape,
  ...shapes.slice(index + 1),
];

const isSameMarkup = (left, right) =>
  JSON.stringify(cleanMarkup(left)) === JSON.stringify(cleanMarkup(right));

export const listVisibleShapes = ({ shapes, drag }) =>
  drag ? replaceShape(shapes, drag.index, drag.shape) : shapes;

export const hasMarkupChanges = ({ shapes, undoStack }) =>
  undoStack.length > 0 && !isSameMarkup(shapes, undoStack[0]);

const commitShapes = (state, shapes) => {
  if (!isValidMarkup(shapes)) return { ...state, isFull: true };
  if (isSameMarkup(shapes, state.shapes)) return state;
  return { ...state, shapes, undoStack: [...state.undoStack, state.shapes], isFull: false };
};

const commitShape = (state, index, shape) =>
  commitShapes(state, replaceShape(state.shapes, index, shape));

const createToolShape = ({ tool, color, canvas }, points) =>
  createShape({ type: tool, color, points }, canvas);

const editText = (state, index = state.selectedIndex) => ({
  ...state,
  textEntry: { index, shape: state.shapes[index] },
});

const applyTap = (state, { point, radius }) => {
  const { tool, shapes, canvas } = state;
  const hitIndex = findShapeIndex(shapes, canvas, point, radius);
  if (tool === 'select') return { ...state, selectedIndex: hitIndex };
  if (tool === 'text' && shapes[hitIndex]?.type === 'text') return editText(state, hitIndex);

  const shape = createToolShape(state, listDefaultPoints(tool, point, canvas));
  return tool === 'text'
    ? { ...state, textEntry: { index: shapes.length, shape } }
    : commitShape(state, shapes.length, shape);
};

/** Prefers a handle of the selected shape, then that shape, then the shape under the touch. */
const findDragTarget = ({ shapes, canvas, selectedIndex }, { point, radius }) => {
  const selected = shapes[selectedIndex];
  if (selected) {
    const distances = listHandles(selected, canvas).map((handle) => computeDistance(handle, point));
    const handleIndex = findNearestIndex(distances, radius);
    if (handleIndex !== null || isInsideShapeBounds(selected, canvas, point)) {
      return { index: selectedIndex, handleIndex };
    }
  }
  return { index: findShapeIndex(shapes, canvas, point, radius), handleIndex: null };
};

const createDrag = (target, shape, origin) => ({ ...target, origin, initialShape: shape, shape });

const beginTouch = (state, firstTouch) => ({ ...state, firstTouch });

const startDrag = (state) => {
  const { tool, shapes, firstTouch: touch } = state;
  const { point } = touch;
  if (tool === 'text') return applyTap(state, touch);
  if (tool === 'select') {
    const target = findDragTarget(state, touch);
    const drag = target.index === null ? null : createDrag(target, shapes[target.index], point);
    return { ...state, selectedIndex: target.index, drag };
  }
  const shape = createToolShape(state, tool === 'pen' ? [point] : [point, point]);
  return { ...state, drag: createDrag({ index: shapes.length, handleIndex: 1 }, shape, point) };
};

const computeDraggedShape = ({ tool, canvas, drag }, point) => {
  if (tool === 'pen') return extendPenStroke(drag.shape, canvas, point);
  const offset = [point[0] - drag.origin[0], point[1] - drag.origin[1]];
  return drag.handleIndex === null
    ? moveShape(drag.initialShape, canvas, offset)
    : moveHandle(drag.initialShape, canvas, drag.handleIndex, offset);
};

const continueDrag = (state, { point }) =>
  state.drag
    ? { ...state, drag: { ...state.drag, shape: computeDraggedShape(state, point) } }
    : state;

const cancelDrag = (state) => ({ ...state, drag: null });

const finishDrag = (state) => {
  const { drag, canvas, tool } = state;
  if (!drag) return state;
  const handles = listHandles(drag.shape, canvas);
  const isTooSmall = handles.length > 0 && computeDistance(...handles) < MIN_SHAPE_EXTENT;
  return isTooSmall && tool !== 'select'
    ? applyTap(cancelDrag(state), { point: drag.origin, radius: 0 })
    : commitShape(cancelDrag(state), drag.index, drag.shape);
};

const cancelText = (state) => ({ ...state, textEntry: null });

/** Selects the text, since moving it into place is the usual next step. */
const submitText = (state, text) => {
  const { index, shape } = state.textEntry;
  const fittedShape = moveShape({ ...shape, text }, state.canvas, [0, 0]);
  const next = commitShape(cancelText(state), index, fittedShape);
  return index < next.shapes.length ? { ...next, tool: 'select', selectedIndex: index } : next;
};

const selectTool = (state, tool) => ({ ...cancelDrag(state), tool, selectedIndex: null });

const selectColor = (state, color) => {
  const { shapes, selectedIndex } = state;
  const next = { ...state, color };
  return selectedIndex === null
    ? next
    : commitShape(next, selectedIndex, { ...shapes[selectedIndex], color });
};

const deleteSelection = (state) =>
  commitShapes(
    { ...cancelDrag(state), selectedIndex: null },
    state.shapes.filter((_, index) => index !== state.selectedIndex),
  );

const undoChange = (state) => ({
  ...cancelDrag(state),
  shapes: state.undoStack.at(-1) ?? state.shapes,
  undoStack: state.undoStack.slice(0, -1),
  selectedIndex: null,
  isFull: false,
});

/** Each transition is `(state, parameter) => state`. */
export const EDITOR_TRANSITIONS = {
  applyTap,
  beginTouch,
  startDrag,
  continueDrag,
  finishDrag,
  cancelDrag,
  editText,
  submitText,
  cancelText,
  selectTool,
  selectColor,
  deleteSelection,
  undoChange,
};
