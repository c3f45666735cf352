export * from './ActionMenu';
export * from './ConfirmationModal';
export * from './Sheet';
export * from './toast';
