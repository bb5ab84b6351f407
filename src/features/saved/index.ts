export { SavedDetailScreen } from './components/SavedDetailScreen';
