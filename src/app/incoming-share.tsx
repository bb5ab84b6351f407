export { IncomingShareScreen as default } from '@/features/create';
