export type { ToastOptions } from './ToastCapsule';
export { ToastProvider, useToast, useToastInset } from './ToastProvider';
