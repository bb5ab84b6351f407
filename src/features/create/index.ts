export { CreateScreen } from './components/CreateScreen';
export { IncomingShareScreen } from './components/IncomingShareScreen';
export { SourceEditorScreen } from './components/SourceEditorScreen';
