export { SourceEditorScreen as default } from '@/features/create';
