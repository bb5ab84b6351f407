export { LibraryScreen } from './components/LibraryScreen';
