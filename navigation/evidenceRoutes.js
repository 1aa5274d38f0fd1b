import CameraScreen from '../screens/evidence/CameraScreen';
import EvidenceDetailScreen from '../screens/evidence/EvidenceDetailScreen';
import EvidenceEditorScreen from '../screens/evidence/EvidenceEditorScreen';
import MarkupScreen from '../screens/evidence/MarkupScreen';
import PhotoViewerScreen from '../screens/evidence/PhotoViewerScreen';

// The back swipe would compete with pinching, panning and drawing.
const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };

export default [
  { name: 'EvidenceEditor', component: EvidenceEditorScreen },
  { name: 'Camera', component: CameraScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'EvidenceDetail', component: EvidenceDetailScreen },
  { name: 'Markup', component: MarkupScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: FULL_SCREEN_OPTIONS },
];
