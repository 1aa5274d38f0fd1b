import { useState } from 'react';

import {
  createEditorState,
  EDITOR_TRANSITIONS,
  hasMarkupChanges,
  listVisibleShapes,
} from '../services/markup/editorState';

/** The editor's state for `photo`, and one function for each of EDITOR_TRANSITIONS. */
const useMarkupEditor = (photo) => {
  const [state, setState] = useState(() => createEditorState(photo));

  const actions = Object.entries(EDITOR_TRANSITIONS).map(([name, transition]) => [
    name,
    (parameter) => setState((current) => transition(current, parameter)),
  ]);
  const visibleShapes = listVisibleShapes(state);

  return {
    ...state,
    ...Object.fromEntries(actions),
    visibleShapes,
    selectedShape: visibleShapes[state.selectedIndex] ?? null,
    hasChanges: hasMarkupChanges(state),
  };
};

export default useMarkupEditor;
