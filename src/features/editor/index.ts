export { SectionEditorScreen } from './components/SectionEditorScreen';
