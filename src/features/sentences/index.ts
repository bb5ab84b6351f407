export { SentencesScreen } from './components/SentencesScreen';
