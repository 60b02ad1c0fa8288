export { LayerHost, useCovered } from './Layers.js';
export { QuestionProvider, useConfirm } from './Questions.js';
export { Sheet } from './Sheet.js';
export { ToastProvider, useToast } from './Toasts.js';
