export { FormSheet } from './FormSheet.js';
export { LayerHost, useCovered } from './Layers.js';
export { QuestionProvider, useConfirm } from './Questions.js';
export { Sheet, useSheetTyping } from './Sheet.js';
export { useToast } from '../../contexts/ToastContext.js';
export { ToastProvider } from './Toasts.js';
export { useCarefulClose } from './useCarefulClose.js';
