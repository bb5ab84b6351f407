export { ResultScreen } from './components/ResultScreen';
