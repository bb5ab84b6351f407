export { DraftTeleprompter, SavedTeleprompter } from './components/TeleprompterSources';
