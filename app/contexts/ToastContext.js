import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Gives `toast(message, { tone, icon, action: { label, onPress } })`. The tone is `success` unless given. */
export const useToast = () => useContext(ToastContext);
